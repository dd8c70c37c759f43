import { useState, type ReactElement } from 'react';

import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { Group } from '@/components/ui/Group';
import { Row } from '@/components/ui/Row';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useTranslation } from '@/hooks/preferences-provider';
import { useServiceMutation } from '@/hooks/service-mutation';
import { setTherapy } from '@/services/limits/limits-service';
import { findTherapyTargetProblem, listTherapySteps } from '@/services/limits/therapy';
import { formatDate, formatDuration, formatLimit } from '@/services/localization/formatting';
import type { LimitCategory } from '@/types/guard';
import { LIMIT_STEP_MINUTES, type UsageLimit } from '@/types/limits';

import { DurationDialog } from './DurationDialog';

const STEP_CHOICES_MINUTES = [5, 10, 15, 20, 30];
const DEFAULT_STEP_MINUTES = 10;

/** The therapy switch of one category and, while it is on, its target, step and dates. */
export function TherapyGroup({ category, limit }: { category: LimitCategory; limit: UsageLimit }): ReactElement {
  const { t, language } = useTranslation();
  const [isEditingTarget, setIsEditingTarget] = useState(false);
  const { mutate: saveTherapy } = useServiceMutation(setTherapy);
  const { dailyMinutes, therapy } = limit;
  const steps = listTherapySteps(limit);
  const [nextStep, lastStep] = [steps[0], steps.at(-1)];
  const canLower = dailyMinutes > LIMIT_STEP_MINUTES;
  const halfLimitMinutes = Math.floor(dailyMinutes / 2 / LIMIT_STEP_MINUTES) * LIMIT_STEP_MINUTES;
  const currentLimit = formatLimit(dailyMinutes, t);

  function getTargetError(targetMinutes: number): string | null {
    const problem = findTherapyTargetProblem(dailyMinutes, targetMinutes);
    return problem && t(`limits.therapy.errors.${problem}`, { limit: currentLimit });
  }

  return (
    <>
      <Group>
        <SwitchRow
          title={t(`common.categories.${category}`)}
          description={
            canLower || therapy
              ? t('limits.therapy.currentLimit', { limit: currentLimit })
              : t('limits.therapy.needsLimit')
          }
          disabled={!canLower && !therapy}
          isOn={therapy !== null}
          onChange={(isOn) => (isOn ? setIsEditingTarget(true) : saveTherapy({ category, plan: null }))}
        />
        {therapy && (
          <Row
            icon="flag"
            title={t('limits.therapy.goal')}
            value={formatLimit(therapy.targetMinutes, t)}
            onPress={canLower ? () => setIsEditingTarget(true) : undefined}
          />
        )}
        {therapy && nextStep && (
          <ChoiceRow
            icon="trending-down"
            title={t('limits.therapy.weeklyStep')}
            choices={STEP_CHOICES_MINUTES.map((value) => ({ value, title: formatDuration(value, t) }))}
            selectedValue={therapy.stepMinutes}
            onSelect={(stepMinutes) =>
              saveTherapy({ category, plan: { targetMinutes: therapy.targetMinutes, stepMinutes } })
            }
          />
        )}
        {nextStep && lastStep && (
          <Row
            icon="calendar"
            title={t('limits.therapy.nextStep', {
              next: formatLimit(nextStep.dailyMinutes, t),
              date: formatDate(nextStep.fromDate, language, 'long'),
            })}
            description={t('limits.therapy.goalDate', { date: formatDate(lastStep.fromDate, language, 'withYear') })}
          />
        )}
        {therapy && !nextStep && <Row icon="check-circle" title={t('limits.therapy.goalReached')} />}
      </Group>
      {isEditingTarget && (
        <DurationDialog
          title={t('limits.therapy.goal')}
          description={t('limits.therapy.goalHint', { limit: currentLimit })}
          initialMinutes={lastStep?.dailyMinutes ?? halfLimitMinutes}
          getError={getTargetError}
          onSet={(targetMinutes) =>
            saveTherapy({
              category,
              plan: { targetMinutes, stepMinutes: therapy?.stepMinutes ?? DEFAULT_STEP_MINUTES },
            })
          }
          onDismiss={() => setIsEditingTarget(false)}
        />
      )}
    </>
  );
}
