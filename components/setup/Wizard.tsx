import { useFocusEffect } from 'expo-router';
import { useCallback, type ReactElement } from 'react';
import { BackHandler, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button, type ButtonProps } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { QueryView } from '@/components/ui/QueryView';
import { MINIMUM_TARGET_SIZE, SPACING } from '@/constants/layout';
import { useTranslation } from '@/hooks/preferences-provider';
import { useServiceMutation } from '@/hooks/service-mutation';
import { useChosenLimits, useLimitSuggestion, useUpdateSetupProgress } from '@/hooks/setup-store';
import { createStylesHook } from '@/hooks/theme-provider';
import { listSetupSteps } from '@/services/setup/setup-plan';
import { acceptLimits, completeSetup } from '@/services/setup/setup-service';
import type { SetupProgress } from '@/types/setup';

import { LimitsStep } from './LimitsStep';
import { PermissionsStep } from './PermissionsStep';
import { ProtectionStep } from './ProtectionStep';
import { AudienceStep, GoalsStep, LanguageStep } from './QuestionSteps';
import { StepDots } from './StepDots';
import { StepPage } from './StepPage';
import { SummaryStep } from './SummaryStep';

interface WizardProps {
  progress: SetupProgress;
  /** Leaves the wizard unfinished. A first run cannot be left. */
  onClose?: () => void;
  onComplete?: () => void;
}

/** Without `onBack`, Android handles the button and closes the app. */
function useBackButton(onBack: (() => void) | undefined): void {
  useFocusEffect(
    useCallback(() => {
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        onBack?.();
        return Boolean(onBack);
      });
      return () => subscription.remove();
    }, [onBack]),
  );
}

export function Wizard({ progress, onClose, onComplete }: WizardProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { t } = useTranslation();
  const { mutate: updateProgress } = useUpdateSetupProgress();
  const limitsAcceptance = useServiceMutation(acceptLimits);
  const completion = useServiceMutation(completeSetup);
  const suggestion = useLimitSuggestion(progress);
  const chosenLimitsQuery = useChosenLimits();

  const { step } = progress;
  const steps = listSetupSteps(progress);
  const stepIndex = steps.indexOf(step);
  const showNextStep = (): void => updateProgress({ step: steps[stepIndex + 1] });
  const showPreviousStep = stepIndex > 0 ? () => updateProgress({ step: steps[stepIndex - 1] }) : undefined;
  useBackButton(showPreviousStep ?? onClose);

  const suggestedLimits = chosenLimitsQuery.isSuccess ? suggestion?.limits : undefined;
  const limits = progress.limits ?? chosenLimitsQuery.data ?? suggestedLimits;

  function getNextButtonProps(): Partial<ButtonProps> {
    switch (step) {
      case 'goals':
        return { disabled: progress.goals.length === 0 };
      case 'limits':
        return {
          disabled: !limits,
          isBusy: limitsAcceptance.isPending,
          onPress: () => limits && limitsAcceptance.mutate(limits, { onSuccess: showNextStep }),
        };
      case 'summary':
        return {
          label: t('setup.finish'),
          isBusy: !completion.isIdle && !completion.isError,
          onPress: () => completion.mutate(undefined, { onSuccess: onComplete }),
        };
      default:
        return {};
    }
  }

  return (
    <View style={[styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
      <View style={styles.header}>
        <View style={styles.headerSide}>
          {showPreviousStep && (
            <IconButton icon="arrow-left" color="onSurface" label={t('common.back')} onPress={showPreviousStep} />
          )}
        </View>
        <StepDots stepIndex={stepIndex} stepCount={steps.length} />
        <View style={styles.headerSide}>
          {onClose && <IconButton icon="x" color="onSurface" label={t('common.close')} onPress={onClose} />}
        </View>
      </View>
      <StepPage key={step} step={step}>
        {step === 'language' && <LanguageStep canImport={!onClose} />}
        {step === 'goals' && <GoalsStep progress={progress} onChange={updateProgress} />}
        {step === 'audience' && <AudienceStep progress={progress} onChange={updateProgress} />}
        {step === 'permissions' && <PermissionsStep goals={progress.goals} />}
        {step === 'limits' && (
          <QueryView query={chosenLimitsQuery}>
            {() => (
              <LimitsStep
                limits={limits}
                suggestion={suggestion}
                onChange={(newLimits) => updateProgress({ limits: newLimits })}
              />
            )}
          </QueryView>
        )}
        {step === 'protection' && <ProtectionStep audience={progress.audience} />}
        {step === 'summary' && <SummaryStep answers={progress} />}
      </StepPage>
      <Button label={t('setup.next')} onPress={showNextStep} style={styles.next} {...getNextButtonProps()} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.surface },
  header: {
    minHeight: MINIMUM_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: SPACING.sm,
  },
  headerSide: { width: MINIMUM_TARGET_SIZE },
  next: { minHeight: 52, marginHorizontal: SPACING.cardGutter, marginTop: SPACING.sm, marginBottom: SPACING.lg },
}));
