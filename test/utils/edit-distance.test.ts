import { isWithinOneEdit } from '@/utils/edit-distance';

test.each(['mercy', 'merci', 'mecy', 'merccy', 'mrecy', 'mercys'])('"%s" is within one edit of "mercy"', (word) => {
  expect(isWithinOneEdit(word, 'mercy')).toBe(true);
});

test.each(['mer', 'marci', 'cremy', 'mxxcy', 'mrxcy', 'mxecy', 'mreci', ''])(
  '"%s" is more than one edit from "mercy"',
  (word) => {
    expect(isWithinOneEdit(word, 'mercy')).toBe(false);
  },
);
