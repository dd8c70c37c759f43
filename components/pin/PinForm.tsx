import { yupResolver } from '@hookform/resolvers/yup';
import { range } from 'es-toolkit';
import type { ReactElement, ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { View } from 'react-native';
import { object, type StringSchema } from 'yup';

import { ScrollContent } from '@/components/ui/ScrollContent';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/layout';
import { useTranslation } from '@/hooks/preferences-provider';
import { useServices } from '@/hooks/services-provider';
import { createStylesHook } from '@/hooks/theme-provider';
import { PIN_LENGTH, type PinRuleName } from '@/services/pin/pin-rules';

import { Keypad } from './Keypad';
import { StepHeading, type StepHeadingProps } from './StepHeading';

interface PinFormProps extends StepHeadingProps {
  schema: StringSchema<string>;
  /** Called after the last digit. Resolves with the message to show when the PIN is refused. */
  onSubmit: (pin: string) => Promise<string | void> | string | void;
  /** Shown in place of the dots. It disables the keypad. */
  lockNotice?: ReactNode;
  footer?: ReactNode;
}

export function PinForm({ schema, onSubmit, lockNotice, footer, ...heading }: PinFormProps): ReactElement {
  const styles = useStyles();
  const { system } = useServices();
  const { t } = useTranslation();
  const { control, getValues, handleSubmit, setValue, setError, clearErrors } = useForm({
    defaultValues: { pin: '' },
    resolver: yupResolver(object({ pin: schema })),
  });
  const { field, fieldState } = useController({ control, name: 'pin' });

  const showError = (message: string): void => {
    system.playHaptic('error');
    setError('pin', { message });
  };

  const submitPin = async (): Promise<void> => {
    let message: string | void = undefined;
    try {
      await handleSubmit(
        async ({ pin }) => void (message = await onSubmit(pin)),
        (errors) => void (message = t(`pin.errors.${errors.pin?.message as PinRuleName}`)),
      )();
    } catch (error) {
      // The snackbar is behind the prompt, so the failure is shown beside the dots.
      system.logError(error);
      message = t('common.saveFailed');
    }
    setValue('pin', '');
    if (message) showError(message);
    else clearErrors();
  };

  /** Keys are ignored while a complete PIN is being checked. */
  const editPin = (edit: (pin: string) => string): void => {
    if (getValues('pin').length === PIN_LENGTH) return;
    const pin = edit(getValues('pin'));
    system.playHaptic('selection');
    clearErrors();
    setValue('pin', pin);
    if (pin.length === PIN_LENGTH) void submitPin();
  };

  return (
    <ScrollContent contentContainerStyle={styles.content}>
      <StepHeading {...heading} />
      <View style={styles.status}>
        {lockNotice || (
          <>
            <View
              accessible
              role="img"
              aria-live="polite"
              aria-label={t('pin.digitsEntered', { digitCount: field.value.length, length: PIN_LENGTH })}
              style={styles.dots}
            >
              {range(PIN_LENGTH).map((index) => (
                <View
                  key={index}
                  style={[
                    styles.dot,
                    index < field.value.length && styles.filledDot,
                    fieldState.error && styles.errorDot,
                  ]}
                />
              ))}
            </View>
            <Text variant="secondary" color="error" align="center" aria-live="assertive" style={styles.message}>
              {fieldState.error?.message}
            </Text>
          </>
        )}
      </View>
      <Keypad
        isDisabled={Boolean(lockNotice)}
        onDigit={(digit) => editPin((pin) => pin + digit)}
        onDelete={() => editPin((pin) => pin.slice(0, -1))}
      />
      {footer}
    </ScrollContent>
  );
}

const useStyles = createStylesHook((colors) => ({
  content: { justifyContent: 'space-evenly', gap: SPACING.sm, paddingTop: 0, paddingBottom: SPACING.sm },
  status: { minHeight: 72, alignItems: 'center', justifyContent: 'flex-end' },
  dots: { flexDirection: 'row', gap: SPACING.lg, marginBottom: SPACING.sm },
  dot: { width: 16, height: 16, borderRadius: 8, borderWidth: 2, borderColor: colors.outline },
  filledDot: { borderColor: colors.primary, backgroundColor: colors.primary },
  errorDot: { borderColor: colors.error },
  message: { minHeight: 38 },
}));
