import { range } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Dialog } from '@/components/ui/Dialog';
import { Text } from '@/components/ui/Text';
import { Wheel, WHEEL_ITEM_HEIGHT, WHEEL_PADDING } from '@/components/ui/Wheel';
import { RADII } from '@/constants/layout';
import { useTranslation } from '@/hooks/preferences-provider';
import { createStylesHook } from '@/hooks/theme-provider';
import { LIMIT_STEP_MINUTES, MAXIMUM_LIMIT_MINUTES } from '@/types/limits';

const HOURS = range(MAXIMUM_LIMIT_MINUTES / 60 + 1);
const MINUTES = range(0, 60, LIMIT_STEP_MINUTES);

interface DurationDialogProps {
  title: string;
  description: string;
  initialMinutes: number;
  /** Returns why `totalMinutes` cannot be set, or null when it can. */
  getError?: (totalMinutes: number) => string | null;
  onSet: (totalMinutes: number) => void;
  /** Also called before `onSet`. */
  onDismiss: () => void;
}

/** The hour and minute wheel, from 0h00 to 12h00 in 5-minute steps. */
export function DurationDialog({ initialMinutes, getError, onSet, ...dialogProps }: DurationDialogProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const [hours, setHours] = useState(Math.floor(initialMinutes / 60));
  const [minutes, setMinutes] = useState(initialMinutes % 60);
  const totalMinutes = Math.min(MAXIMUM_LIMIT_MINUTES, hours * 60 + minutes);
  const error = getError?.(totalMinutes);

  function confirmDuration(): void {
    dialogProps.onDismiss();
    onSet(totalMinutes);
  }

  return (
    <Dialog
      {...dialogProps}
      isDismissedByBackdrop={false}
      action={{ label: t('limits.wheel.set'), disabled: Boolean(error), onPress: confirmDuration }}
    >
      <View style={styles.wheels}>
        <View style={styles.selection} />
        <Wheel
          label={t('limits.wheel.hours')}
          unit={t('limits.wheel.hourUnit')}
          values={HOURS}
          value={hours}
          onChange={setHours}
        />
        <Wheel
          label={t('limits.wheel.minutes')}
          unit={t('limits.wheel.minuteUnit')}
          values={totalMinutes === MAXIMUM_LIMIT_MINUTES ? [0] : MINUTES}
          value={totalMinutes % 60}
          formatValue={(value) => String(value).padStart(2, '0')}
          onChange={setMinutes}
        />
      </View>
      {error && (
        <Text variant="secondary" color="error" maxFontSizeMultiplier={1.3} aria-live="polite">
          {error}
        </Text>
      )}
    </Dialog>
  );
}

const useStyles = createStylesHook((colors) => ({
  wheels: { flexDirection: 'row' },
  selection: {
    position: 'absolute',
    top: WHEEL_PADDING,
    start: 0,
    end: 0,
    height: WHEEL_ITEM_HEIGHT,
    borderRadius: RADII.card,
    backgroundColor: colors.primaryContainer,
  },
}));
