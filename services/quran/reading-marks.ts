import { array, type InferType, number, object } from 'yup';

import { defineRecord, instantSchema } from '@/services/storage/records';

import { isSameVerse, isValidVerse, type VerseReference } from './verse-reference';

const VERSE_COUNT = 6236;

const verseSchema = object({ surah: number().required(), ayah: number().required() }).test(
  'verse',
  '${path} is not a verse of the Qur’an',
  (verse) => verse === null || isValidVerse(verse),
);

const lastReadSchema = verseSchema.shape({ updatedAt: instantSchema }).nullable().defined();
const bookmarkSchema = verseSchema.shape({ createdAt: instantSchema });

export type LastRead = NonNullable<InferType<typeof lastReadSchema>>;
export type Bookmark = InferType<typeof bookmarkSchema>;

export const lastReadRecord = defineRecord('lastRead', lastReadSchema, null);

/** Newest first. A verse appears at most once. */
export const bookmarksRecord = defineRecord(
  'bookmarks',
  array(bookmarkSchema.required()).max(VERSE_COUNT).required(),
  [],
);

export function removeBookmark(bookmarks: Bookmark[], verse: VerseReference): Bookmark[] {
  return bookmarks.filter((bookmark) => !isSameVerse(bookmark, verse));
}

/** Inserts `bookmark` by its creation time, so that undoing a removal restores its position. */
export function addBookmark(bookmarks: Bookmark[], bookmark: Bookmark): Bookmark[] {
  return [bookmark, ...removeBookmark(bookmarks, bookmark)].sort((first, second) => second.createdAt - first.createdAt);
}
