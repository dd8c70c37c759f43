import { string } from 'yup';

export const PIN_LENGTH = 6;

/** The messages of `newPinSchema`, which are keys of `pin.errors`. */
export type PinRuleName = 'format' | 'repeated' | 'ascending';

/** Includes the runs that pass from 9 to 0, as the keypad does. */
const ASCENDING_DIGITS = '012345678901234';

export const pinSchema = string()
  .strict()
  .required('format')
  .matches(new RegExp(`^\\d{${PIN_LENGTH}}$`), 'format');

export const newPinSchema = pinSchema
  .test('repeated', 'repeated', (pin) => new Set(pin).size > 1)
  .test('ascending', 'ascending', (pin) => !ASCENDING_DIGITS.includes(pin));
