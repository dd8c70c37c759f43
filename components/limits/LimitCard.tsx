import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { useIsFontLarge } from '@/components/ui/font-scale';
import { IconButton } from '@/components/ui/IconButton';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/layout';
import type { LimitUsage } from '@/hooks/limits-store';
import { useTranslation } from '@/hooks/preferences-provider';
import { useServiceMutation } from '@/hooks/service-mutation';
import { useSnackbar } from '@/hooks/snackbar-provider';
import { setDailyMinutes } from '@/services/limits/limits-service';
import { findTherapyTargetProblem, listTherapySteps } from '@/services/limits/therapy';
import { formatDate, formatDuration, formatLimit } from '@/services/localization/formatting';
import type { LimitCategory } from '@/types/guard';

import { DurationDialog } from './DurationDialog';

interface LimitCardProps {
  category: LimitCategory;
  limit: LimitUsage;
  /** Undefined while the app list loads. */
  appCount: number | undefined;
}

export function LimitCard({ category, limit, appCount }: LimitCardProps): ReactElement {
  const { t, language } = useTranslation();
  const { showSnackbar } = useSnackbar();
  const isFontLarge = useIsFontLarge();
  const [isEditing, setIsEditing] = useState(false);
  const saveMinutes = useServiceMutation(setDailyMinutes);
  const { dailyMinutes, usedMinutes, isReached, therapy } = limit;
  const [nextStep] = listTherapySteps(limit);
  const dialogTitle = t(`limits.limitTitle.${category}`);
  const details = [t('limits.used', { duration: formatDuration(usedMinutes, t) })];
  if (appCount !== undefined) details.push(t('limits.appCount', { count: appCount }));

  function saveLimit(newMinutes: number): void {
    const endsTherapy = nextStep && therapy && findTherapyTargetProblem(newMinutes, therapy.targetMinutes);
    saveMinutes.mutate(
      { [category]: newMinutes },
      { onSuccess: () => endsTherapy && showSnackbar({ message: t('limits.therapy.ended') }) },
    );
  }

  return (
    <Card stripeColor={category} style={styles.card}>
      <View style={styles.header}>
        <View style={isFontLarge ? styles.stackedTexts : styles.texts}>
          <Text variant="cardTitle">{t(`common.categories.${category}`)}</Text>
          <Text variant="secondary">{details.join(' · ')}</Text>
        </View>
        <Text variant="pageTitle">{dailyMinutes === 0 ? t('common.off') : formatLimit(dailyMinutes, t)}</Text>
        <IconButton
          variant="tonal"
          icon="edit-2"
          label={dialogTitle}
          onPress={() => setIsEditing(true)}
          style={styles.editButton}
        />
      </View>
      {dailyMinutes > 0 && <ProgressBar fraction={usedMinutes / dailyMinutes} color={category} />}
      {(isReached || therapy) && (
        <View style={styles.chips}>
          {isReached && <Chip tone="error" label={t('limits.reached')} />}
          {therapy && nextStep && (
            <Chip
              icon="trending-down"
              label={t('limits.therapy.chip', {
                next: formatLimit(nextStep.dailyMinutes, t),
                date: formatDate(nextStep.fromDate, language, 'short'),
                target: formatLimit(therapy.targetMinutes, t),
              })}
            />
          )}
          {therapy && !nextStep && <Chip tone="success" icon="check" label={t('limits.therapy.goalReached')} />}
        </View>
      )}
      {isEditing && (
        <DurationDialog
          title={dialogTitle}
          description={t('limits.wheel.offHint')}
          initialMinutes={dailyMinutes}
          onSet={saveLimit}
          onDismiss={() => setIsEditing(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10, paddingTop: 10, paddingBottom: 14 },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  texts: { flex: 1 },
  stackedTexts: { width: '100%' },
  editButton: { marginEnd: -SPACING.xs },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
