import fc from 'fast-check';

import { newPinSchema } from '@/services/pin/pin-rules';

test.each([
  ['', 'format'],
  ['48291', 'format'],
  ['4829157', 'format'],
  ['48291a', 'format'],
  ['482915\n', 'format'],
  ['٤٨٢٩١٥', 'format'],
  ['000000', 'repeated'],
  ['777777', 'repeated'],
  ['012345', 'ascending'],
  ['123456', 'ascending'],
  ['456789', 'ascending'],
  ['567890', 'ascending'],
])('%j is refused as %s', (pin, ruleName) => {
  expect(() => newPinSchema.validateSync(pin)).toThrow(ruleName);
});

test('six digits are accepted unless every step between them is 0 or every step is 1', () => {
  const stepsArbitrary = fc.array(fc.constantFrom(0, 1, 1, 1, 7), { minLength: 5, maxLength: 5 });
  fc.assert(
    fc.property(fc.nat(9), stepsArbitrary, (firstDigit, steps) => {
      const digits = steps.reduce((list, step) => [...list, (list.at(-1)! + step) % 10], [firstDigit]);
      const isTrivial = steps.every((step) => step === 0) || steps.every((step) => step === 1);

      expect(newPinSchema.isValidSync(digits.join(''))).toBe(!isTrivial);
    }),
    { seed: 7, numRuns: 500 },
  );
});
