import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ImportFlow } from '@/components/settings/ImportFlow';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/layout';
import { useTranslation } from '@/hooks/preferences-provider';
import { useServiceMutation } from '@/hooks/service-mutation';
import { updatePreferences } from '@/services/preferences/preferences-service';
import { LANGUAGES } from '@/types/preferences';
import { AUDIENCES, GOALS, type Goal, type SetupProgress } from '@/types/setup';

import { OptionCard } from './OptionCard';

const GOAL_ICONS = { screenTime: 'clock', protection: 'shield', worship: 'moon' } as const;
const AUDIENCE_ICONS = { self: 'smartphone', child: 'heart', shared: 'home' } as const;

interface QuestionStepProps {
  progress: SetupProgress;
  onChange: (changes: Partial<SetupProgress>) => void;
}

export function LanguageStep({ canImport }: { canImport: boolean }): ReactElement {
  const { t, language: selectedLanguage } = useTranslation();
  const { mutate: savePreferences } = useServiceMutation(updatePreferences);
  return (
    <View style={styles.options}>
      {LANGUAGES.map((language) => (
        <OptionCard
          key={language}
          role="radio"
          icon="globe"
          title={t(`common.languages.${language}`)}
          isSelected={language === selectedLanguage}
          onPress={() => savePreferences({ language })}
        />
      ))}
      <View style={styles.links}>
        {canImport && (
          <ImportFlow>
            {({ isBusy, onPress }) => (
              <Button variant="text" label={t('setup.language.import')} isBusy={isBusy} onPress={onPress} />
            )}
          </ImportFlow>
        )}
        <Button variant="text" label={t('settings.privacy.title')} onPress={() => router.push('/settings/privacy')} />
      </View>
    </View>
  );
}

export function GoalsStep({ progress: { goals }, onChange }: QuestionStepProps): ReactElement {
  const { t } = useTranslation();
  const toggleGoal = (toggledGoal: Goal): void =>
    onChange({ goals: GOALS.filter((goal) => goals.includes(goal) !== (goal === toggledGoal)) });
  return (
    <View style={styles.options}>
      {GOALS.map((goal) => (
        <OptionCard
          key={goal}
          role="checkbox"
          icon={GOAL_ICONS[goal]}
          title={t(`setup.goals.${goal}.title`)}
          description={t(`setup.goals.${goal}.description`)}
          isSelected={goals.includes(goal)}
          onPress={() => toggleGoal(goal)}
        />
      ))}
    </View>
  );
}

export function AudienceStep({ progress, onChange }: QuestionStepProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.options}>
      {AUDIENCES.map((audience) => (
        <OptionCard
          key={audience}
          role="radio"
          icon={AUDIENCE_ICONS[audience]}
          title={t(`setup.audience.${audience}.title`)}
          description={t(`setup.audience.${audience}.description`)}
          isSelected={audience === progress.audience}
          onPress={() => onChange({ audience })}
        />
      ))}
      {progress.goals.includes('screenTime') && (
        <Text variant="caption" align="center">
          {t('setup.audience.sharingNotice')}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  options: { gap: SPACING.sm },
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
});
