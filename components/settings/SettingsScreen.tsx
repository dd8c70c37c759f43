import type { ReactElement } from 'react';

import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { Group } from '@/components/ui/Group';
import { Page } from '@/components/ui/Page';
import { RadioRow } from '@/components/ui/RadioRow';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { usePreferences, useTranslation } from '@/hooks/preferences-provider';
import { useServiceMutation } from '@/hooks/service-mutation';
import { updatePreferences } from '@/services/preferences/preferences-service';
import { LANGUAGES, THEME_MODES } from '@/types/preferences';

const THEME_ICONS = { system: 'smartphone', light: 'sun', dark: 'moon' } as const;

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const preferences = usePreferences();
  const { mutate: savePreferences } = useServiceMutation(updatePreferences);
  const languageChoices = LANGUAGES.map((value) => ({ value, title: t(`common.languages.${value}`) }));
  return (
    <Page title={t('common.destinations.settings')}>
      <ScrollContent>
        <Group title={t('settings.general')}>
          <ChoiceRow
            icon="globe"
            title={t('settings.language')}
            choices={languageChoices}
            selectedValue={preferences.language}
            onSelect={(language) => savePreferences({ language })}
          />
          <ChoiceRow
            icon="book-open"
            title={t('settings.translation')}
            choices={languageChoices}
            selectedValue={preferences.translationLanguage}
            onSelect={(translationLanguage) => savePreferences({ translationLanguage })}
          />
        </Group>
        <Group title={t('settings.appearance')}>
          {THEME_MODES.map((themeMode) => (
            <RadioRow
              key={themeMode}
              icon={THEME_ICONS[themeMode]}
              title={t(`settings.themes.${themeMode}`)}
              isSelected={preferences.themeMode === themeMode}
              onPress={() => savePreferences({ themeMode })}
            />
          ))}
        </Group>
      </ScrollContent>
    </Page>
  );
}
