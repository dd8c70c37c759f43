import { parseRange } from '@/services/memorization/range-input';

test.each([
  [{ surah: '2', fromAyah: '255', toAyah: '257' }, [255, 257]],
  [{ surah: '2', fromAyah: '255', toAyah: '255' }, [255, 255]],
  [{ surah: '112' }, [1, 4]],
  [{ surah: '2', fromAyah: '10' }, [10, 14]],
  [{ surah: '2', fromAyah: '285' }, [285, 286]],
])('parses %j', (parameters, [fromAyah, toAyah]) => {
  expect(parseRange(parameters)).toEqual({ surah: Number(parameters.surah), fromAyah, toAyah });
});

test.each([
  {},
  { surah: '115' },
  { surah: '1.5' },
  { surah: '1', fromAyah: '0' },
  { surah: '1', toAyah: '8' },
  { surah: '1', fromAyah: '5', toAyah: '4' },
  { surah: '1', fromAyah: 'first' },
])('rejects %j', (parameters) => {
  expect(parseRange(parameters)).toBeNull();
});
