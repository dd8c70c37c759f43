import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { SpeechModelRow } from '@/components/memorization/SpeechModelRow';
import { PinGroup } from '@/components/pin/PinGroup';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { Group } from '@/components/ui/Group';
import { Page } from '@/components/ui/Page';
import { RadioRow } from '@/components/ui/RadioRow';
import { Row } from '@/components/ui/Row';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { useAccount } from '@/hooks/account-store';
import { usePreferences, useTranslation } from '@/hooks/preferences-provider';
import { useServiceMutation } from '@/hooks/service-mutation';
import { useServices } from '@/hooks/services-provider';
import { updatePreferences } from '@/services/preferences/preferences-service';
import { LANGUAGES, THEME_MODES } from '@/types/preferences';

import { DataGroup } from './DataGroup';

const THEME_ICONS = { system: 'smartphone', light: 'sun', dark: 'moon' } as const;

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const { system } = useServices();
  const account = useAccount().data;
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
          <Row
            icon="user"
            title={t('account.title')}
            description={account?.email ?? t('settings.signedOut')}
            onPress={() => router.push('/settings/account')}
          />
          <Row icon="refresh-cw" title={t('settings.rerunSetup')} onPress={() => router.push('/setup')} />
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
        <Group title={t('common.destinations.quran')}>
          <Row icon="type" title={t('quran.options.title')} onPress={() => router.push('/settings/reader')} />
          <Row
            icon="headphones"
            title={t('audio.downloads.title')}
            onPress={() => router.push('/settings/downloads')}
          />
          <SpeechModelRow />
        </Group>
        <PinGroup />
        <DataGroup />
        <Group title={t('settings.about')}>
          <Row icon="shield" title={t('settings.privacy.title')} onPress={() => router.push('/settings/privacy')} />
          <Row
            icon="file-text"
            title={t('settings.licenses.title')}
            onPress={() => router.push('/settings/licenses')}
          />
          <Row icon="info" title={t('settings.version')} value={system.getAppVersion()} />
        </Group>
      </ScrollContent>
    </Page>
  );
}
