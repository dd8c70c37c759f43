import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { ArabicText } from '@/components/ui/ArabicText';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { ProgressRing } from '@/components/ui/ProgressRing';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { DARK_COLORS } from '@/constants/colors';
import { MINIMUM_TARGET_SIZE, SPACING } from '@/constants/layout';
import { useTranslation } from '@/hooks/preferences-provider';
import { useReminderDetails } from '@/hooks/reminder-store';
import { useServiceMutation } from '@/hooks/service-mutation';
import { useServices } from '@/hooks/services-provider';
import { formatDuration } from '@/services/localization/formatting';
import {
  closeCappedApp,
  continueWithGrace,
  getReminderPhrase,
  REQUIRED_TAP_COUNT,
  type ReminderRequest,
} from '@/services/reminder/reminder-service';

import { GuardScreenLayout } from './GuardScreenLayout';

const RING_INSET = 22;

export function ReminderScreen({ request }: { request: ReminderRequest }): ReactElement {
  const { screenGuard, system } = useServices();
  const { t, language } = useTranslation();
  const { height } = useWindowDimensions();
  const details = useReminderDetails(request).data;
  const closeApp = useServiceMutation(closeCappedApp);
  const continueApp = useServiceMutation(continueWithGrace);
  // Several taps can arrive before the next render, so the ref holds the count and the state displays it.
  const latestTapCount = useRef(0);
  const [tapCount, setTapCount] = useState(0);

  const isComplete = tapCount === REQUIRED_TAP_COUNT;
  const phrase = getReminderPhrase(tapCount);
  const ringSize = Math.max(150, Math.min(248, height * 0.28));
  const buttonSize = ringSize - 2 * RING_INSET;
  const title = details
    ? t(`reminder.usedToday.${request.category}`, { duration: formatDuration(details.usedMinutes, t) })
    : t(`common.categories.${request.category}`);

  function countTap(): void {
    if (latestTapCount.current === REQUIRED_TAP_COUNT) return;
    const newTapCount = ++latestTapCount.current;
    setTapCount(newTapCount);
    system.playHaptic(newTapCount === REQUIRED_TAP_COUNT ? 'success' : 'tap');
    screenGuard.setReminderTapCount(request.id, newTapCount).catch(system.logError);
  }

  const footer = (
    <View style={styles.footer}>
      {isComplete && <Button label={t('reminder.closeApp')} onPress={() => closeApp.mutate(request)} />}
      {isComplete && details?.canContinue ? (
        <Button
          variant="text"
          label={t('reminder.continue')}
          isBusy={continueApp.isPending}
          onPress={() => continueApp.mutate(request)}
        />
      ) : (
        <Text color="onSurfaceVariant" align="center" maxFontSizeMultiplier={1.3}>
          {isComplete ? details && t('reminder.graceUsed') : t('reminder.hint')}
        </Text>
      )}
    </View>
  );

  return (
    <GuardScreenLayout label={t('reminder.label')} title={title} footer={footer}>
      <View>
        <ArabicText size={Math.min(52, height * 0.062)} align="center">
          {phrase.arabic}
        </ArabicText>
        <Text variant="pageTitle" color="primary" align="center" maxFontSizeMultiplier={1.3} aria-live="polite">
          {phrase.transliteration}
        </Text>
        <Text color="onSurfaceVariant" align="center" maxFontSizeMultiplier={1.3} style={styles.meaning}>
          {phrase.meaning[language]}
        </Text>
      </View>
      <ProgressRing size={ringSize} strokeWidth={8} value={tapCount} total={REQUIRED_TAP_COUNT}>
        <Touchable
          aria-label={t('reminder.tapLabel', { tapCount, total: REQUIRED_TAP_COUNT })}
          onPress={countTap}
          hitSlop={RING_INSET}
          style={[styles.tapButton, { width: buttonSize, height: buttonSize, borderRadius: buttonSize / 2 }]}
        >
          {isComplete ? (
            <Icon name="check" size={64} color="onPrimaryContainer" />
          ) : (
            <Text variant="display" color="onPrimaryContainer">
              {tapCount}
            </Text>
          )}
          <Text color="onPrimaryContainer" maxFontSizeMultiplier={1.3}>
            {isComplete ? t('common.done') : t('reminder.ofTotal', { total: REQUIRED_TAP_COUNT })}
          </Text>
        </Touchable>
      </ProgressRing>
    </GuardScreenLayout>
  );
}

const styles = StyleSheet.create({
  meaning: { marginTop: SPACING.xs },
  tapButton: { alignItems: 'center', justifyContent: 'center', backgroundColor: DARK_COLORS.primaryContainer },
  // Reserves the height of both buttons, so that the ring does not move under the thumb at the ninth tap.
  footer: { minHeight: 2 * MINIMUM_TARGET_SIZE + SPACING.sm, justifyContent: 'center', gap: SPACING.sm },
});
