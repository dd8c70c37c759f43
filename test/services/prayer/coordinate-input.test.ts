import fc from 'fast-check';

import { parseCoordinate, splitCoordinatePair } from '@/services/prayer/coordinate-input';

test.each([
  ['-6.2', 'latitude', -6.2],
  ['-6,2', 'latitude', -6.2],
  [' − 6,2 ', 'latitude', -6.2],
  ['6.2° s', 'latitude', -6.2],
  ['6,2 LS', 'latitude', -6.2],
  ['6°12\'0"S', 'latitude', -6.2],
  ['+106,8 BT', 'longitude', 106.8],
  ['87.6W', 'longitude', -87.6],
  ['180', 'longitude', 180],
])('"%s" as a %s is %d', (input, axis, degrees) => {
  expect(parseCoordinate(input, axis)).toEqual({ degrees });
});

test.each([
  ['  ', 'latitude', 'empty'],
  ['90.1', 'latitude', 'range'],
  ['-181', 'longitude', 'range'],
  ['Bandung', 'latitude', 'format'],
  ['1e2', 'longitude', 'format'],
  ['6.2.1', 'latitude', 'format'],
  ['6.2 E', 'latitude', 'format'],
  ['-6.2 N', 'latitude', 'format'],
  ["6°75'", 'latitude', 'format'],
])('"%s" as a %s is refused as %s', (input, axis, error) => {
  expect(parseCoordinate(input, axis)).toEqual({ error });
});

test('any text gives an error or a latitude in range', () => {
  const property = fc.property(fc.string({ unit: fc.constantFrom(...'0123456789.,-+ °\'"NS') }), (input) => {
    const result = parseCoordinate(input, 'latitude');
    return 'error' in result || Math.abs(result.degrees) <= 90;
  });
  fc.assert(property, { seed: 1, numRuns: 1000 });
});

test.each([
  ['-6.17, 106.83', '-6.17', '106.83'],
  ['-6.17,106.83', '-6.17', '106.83'],
  ['-6,17; 106,83', '-6,17', '106,83'],
  ['-6,17 106,83', '-6,17', '106,83'],
  ['6°10\'12"S 106°49\'48"E', '6°10\'12"S', '106°49\'48"E'],
])('the pasted pair "%s" is split', (input, latitude, longitude) => {
  expect(splitCoordinatePair(input)).toEqual({ latitude, longitude });
});

test('a number with a decimal comma is not a pair', () => {
  expect(splitCoordinatePair('-6,17')).toBeNull();
});
