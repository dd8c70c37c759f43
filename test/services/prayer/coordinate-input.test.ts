import fc from 'fast-check';

import { parseCoordinate, splitCoordinatePair } from '@/services/prayer/coordinate-input';

test.each([
  ['-6.2', 'latitude', -6.2],
  ['-6,2', 'latitude', -6.2],
  [' − 6,2 ', 'latitude', -6.2],
  ['6.2° s', 'latitude', -6.2],
  ['6,2 LS', 'latitude', -6.2],
  ['6°12\'0"S', 'latitude', -6.2],
  ['3,6 LU', 'latitude', 3.6],
  ['3.6N', 'latitude', 3.6],
  ['-6.2 S', 'latitude', -6.2],
  ['.25', 'latitude', 0.25],
  ['6° 30′ 36″', 'latitude', 6.51],
  ['87,6 BB', 'longitude', -87.6],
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
  ["6°60'", 'latitude', 'format'],
  ["6°75'", 'latitude', 'format'],
  ['6°0\'60"', 'latitude', 'format'],
  [`0.${'1'.repeat(39)}`, 'latitude', 'format'],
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
  [' (-6.17, 106.83)\n', '-6.17', '106.83'],
  ['-6,17, 106,83', '-6,17', '106,83'],
  ['-6,17,106,83', '-6,17', '106,83'],
  ['3,59 LU 98,67 BT', '3,59 LU', '98,67 BT'],
  ['6.17° s 106.83° e', '6.17° s', '106.83° e'],
  ['-6,17; 106,83', '-6,17', '106,83'],
  ['-6,17 106,83', '-6,17', '106,83'],
  ['6°10\'12"S 106°49\'48"E', '6°10\'12"S', '106°49\'48"E'],
])('the pasted pair "%s" is split', (input, latitude, longitude) => {
  expect(splitCoordinatePair(input)).toEqual({ latitude, longitude });
});

test.each([
  ['a latitude with a decimal comma', '-6,17'],
  ['a longitude with a decimal comma', '106,83'],
  ['text that splits in two ways', '-6,17,106'],
  ['a pair in the wrong order', '106.83, -6.17'],
  ['three numbers', '-6.17, 106.83, 15.5'],
])('%s is not a pair', (_description, input) => {
  expect(splitCoordinatePair(input)).toBeNull();
});

test('any pair of decimal degrees is split at its separator', () => {
  const toDegrees = (maximum) => fc.integer({ min: -maximum, max: maximum }).map((value) => (value / 1e4).toFixed(4));
  const separators = fc.constantFrom(',', ', ', ' ', ' , ', ';', '\n');
  const property = fc.property(toDegrees(90e4), separators, toDegrees(180e4), (latitude, separator, longitude) => {
    expect(splitCoordinatePair(latitude + separator + longitude)).toEqual({ latitude, longitude });
  });
  fc.assert(property, { seed: 1 });
});
