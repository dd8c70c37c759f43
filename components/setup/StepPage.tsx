import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { useIsFontLarge } from '@/components/ui/font-scale';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { Text } from '@/components/ui/Text';
import { MOTION_DURATION_MS, SPACING } from '@/constants/layout';
import { useTranslation } from '@/hooks/preferences-provider';
import type { SetupStep } from '@/types/setup';

import { Illustration } from './Illustration';

/** The scrolling page of one step. Its illustration takes the height that the controls leave; a large font leaves none. */
export function StepPage({ step, children }: { step: SetupStep; children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const isFontLarge = useIsFontLarge();
  return (
    <Animated.View entering={FadeIn.duration(MOTION_DURATION_MS)} style={styles.page}>
      <ScrollContent contentContainerStyle={styles.content}>
        {!isFontLarge && <Illustration step={step} />}
        <View style={styles.heading}>
          <Text variant="title" role="heading" align="center" style={styles.title}>
            {t(`setup.${step}.title`)}
          </Text>
          <Text color="onSurfaceVariant" align="center">
            {t(`setup.${step}.description`)}
          </Text>
        </View>
        {children}
      </ScrollContent>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  content: { paddingTop: 0, paddingBottom: SPACING.sm },
  heading: { gap: SPACING.xs, paddingVertical: SPACING.xs, paddingHorizontal: SPACING.xs },
  title: { fontSize: 25, lineHeight: 32 },
});
