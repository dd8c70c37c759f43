import { toRomanizationKey } from '@/utils/romanization';

test.each([
  ['Yaa Siin', 'yā-sīn'],
  ['yaseen', 'yasin'],
  ['noor', 'nur'],
  ['nour', 'nur'],
  ['baqoroh', 'bakara'],
  ['syams', 'shams'],
  ['kautsar', 'kawthar'],
  ['dzariyat', 'dhariyat'],
  ['zhuhur', 'zuhur'],
  ['zikir', 'dhikir'],
  ['ghafir', 'gafir'],
  ['ikhlas', 'iklas'],
  ['layl', 'lail'],
  ['yaaasin', 'yasin'],
])('"%s" and "%s" have the same key', (first, second) => {
  expect(toRomanizationKey(first)).toBe(toRomanizationKey(second));
});

test.each([
  ['Ash-Shu‘ara', 'asuara'],
  ['Al-Kawthar', 'alkautar'],
  ['Adh-Dhariyat', 'adariat'],
  ['Al-Ghashiyah', 'algasia'],
  ['An-Nahl', 'anahl'],
  ['Yaseen', 'iasin'],
])('the key of "%s" is "%s"', (text, expectedKey) => {
  expect(toRomanizationKey(text)).toBe(expectedKey);
});
