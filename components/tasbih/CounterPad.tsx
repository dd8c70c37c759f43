import { clamp } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { ProgressRing } from '@/components/ui/ProgressRing';
import { Text } from '@/components/ui/Text';
import { useTranslation } from '@/hooks/preferences-provider';
import { useCountTap } from '@/hooks/tasbih-store';
import { createStylesHook } from '@/hooks/theme-provider';
import { getCount, getRound, isAtTarget } from '@/services/tasbih/tasbih-counter';
import type { Tasbih } from '@/services/tasbih/tasbih-records';

const MINIMUM_RING_SIZE = 200;
const MAXIMUM_RING_SIZE = 300;
const STROKE_WIDTH = 9;
const DISC_INSET = 20;

/** The ring and the count. All the free space around them also counts a tap. */
export function CounterPad({ tasbih }: { tasbih: Tasbih }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const countTap = useCountTap();
  const [ringSize, setRingSize] = useState(MINIMUM_RING_SIZE);
  const count = getCount(tasbih);
  const round = getRound(tasbih);
  const isComplete = isAtTarget(tasbih);
  const textColor = isComplete ? 'onSuccessContainer' : 'onPrimaryContainer';
  const discSize = ringSize - 2 * DISC_INSET;

  return (
    <Pressable
      role="button"
      aria-label={t('tasbih.counter', { total: count })}
      onPress={countTap}
      onLayout={({ nativeEvent: { layout } }) =>
        setRingSize(clamp(Math.min(layout.width, layout.height - 16), MINIMUM_RING_SIZE, MAXIMUM_RING_SIZE))
      }
      style={styles.pad}
    >
      {({ pressed }) => (
        <View style={styles.ring}>
          <ProgressRing
            size={ringSize}
            strokeWidth={(STROKE_WIDTH * ringSize) / MAXIMUM_RING_SIZE}
            value={round.roundCount}
            total={tasbih.target}
            color={isComplete ? 'success' : 'primary'}
          >
            <View
              style={[
                styles.disc,
                { width: discSize, height: discSize, borderRadius: discSize / 2 },
                isComplete && styles.completeDisc,
                pressed && styles.pressedDisc,
              ]}
            >
              <Text variant="display" color={textColor} numberOfLines={1} adjustsFontSizeToFit>
                {count}
              </Text>
              <Text variant="label" color={textColor} maxFontSizeMultiplier={1.3}>
                {count === 0 ? t('tasbih.tapHint') : t('tasbih.progress', { ...round, target: tasbih.target })}
              </Text>
              {count > 0 && (
                <Text variant="caption" color={textColor} maxFontSizeMultiplier={1.1}>
                  {t(isComplete ? 'tasbih.roundComplete' : 'tasbih.round', { ...round })}
                </Text>
              )}
            </View>
          </ProgressRing>
        </View>
      )}
    </Pressable>
  );
}

const useStyles = createStylesHook((colors) => ({
  pad: { flexGrow: 1, minHeight: MINIMUM_RING_SIZE, alignItems: 'center', justifyContent: 'center' },
  // Absolute, so that the size of the ring does not affect the layout from which it is calculated.
  ring: { position: 'absolute' },
  disc: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.primaryContainer },
  completeDisc: { backgroundColor: colors.successContainer },
  pressedDisc: { transform: [{ scale: 0.96 }] },
}));
