import * as v from 'valibot';

import { addBookmark, bookmarksRecord, lastReadRecord, removeBookmark } from '@/services/quran/reading-marks';

const NEW_BOOKMARK = { surah: 2, ayah: 255, createdAt: 3 };
const MIDDLE_BOOKMARK = { surah: 2, ayah: 5, createdAt: 2 };
const OLD_BOOKMARK = { surah: 94, ayah: 5, createdAt: 1 };

test('a restored bookmark returns to its position', () => {
  expect(addBookmark([NEW_BOOKMARK, OLD_BOOKMARK], MIDDLE_BOOKMARK)).toEqual([
    NEW_BOOKMARK,
    MIDDLE_BOOKMARK,
    OLD_BOOKMARK,
  ]);
});

test('a verse is bookmarked at most once', () => {
  expect(addBookmark([{ ...NEW_BOOKMARK, createdAt: 0 }], NEW_BOOKMARK)).toEqual([NEW_BOOKMARK]);
});

test('removing a bookmark keeps those that share only its surah or its verse number', () => {
  expect(removeBookmark([NEW_BOOKMARK, MIDDLE_BOOKMARK, OLD_BOOKMARK], MIDDLE_BOOKMARK)).toEqual([
    NEW_BOOKMARK,
    OLD_BOOKMARK,
  ]);
});

test.each([
  [{ surah: 1, ayah: 7, updatedAt: 0 }, true],
  [null, true],
  [{ surah: 1, ayah: 8, updatedAt: 0 }, false],
  [{ surah: 1, ayah: 7 }, false],
])('the validity of the stored last-read mark %j is %s', (lastRead, expected) => {
  expect(v.is(lastReadRecord.schema, lastRead)).toBe(expected);
});

test.each([
  [NEW_BOOKMARK, true],
  [{ surah: 115, ayah: 1, createdAt: 0 }, false],
  [{ surah: 1, ayah: 1 }, false],
])('the validity of the stored bookmark %j is %s', (bookmark, expected) => {
  expect(v.is(bookmarksRecord.schema, [bookmark])).toBe(expected);
});
