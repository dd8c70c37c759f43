import * as v from 'valibot';

import { defineRecord } from '@/services/storage/records';
import { createListSchema, instantSchema } from '@/services/storage/schemas';

import { isSameVerse, isValidVerse, type VerseReference } from './verse-reference';

const VERSE_COUNT = 6236;

const verseFields = { surah: v.number(), ayah: v.number() };

function createMarkSchema<Mark extends VerseReference>(schema: v.GenericSchema<Mark>): v.GenericSchema<Mark> {
  return v.pipe(schema, v.check<Mark, string>(isValidVerse, 'surah and ayah are not a verse of the Qur’an'));
}

const lastReadSchema = createMarkSchema(v.object({ ...verseFields, updatedAt: instantSchema }));
const bookmarkSchema = createMarkSchema(v.object({ ...verseFields, createdAt: instantSchema }));

export type LastRead = v.InferOutput<typeof lastReadSchema>;
export type Bookmark = v.InferOutput<typeof bookmarkSchema>;

export const lastReadRecord = defineRecord('lastRead', v.nullable(lastReadSchema), null);

/** Newest first. A verse appears at most once. */
export const bookmarksRecord = defineRecord('bookmarks', createListSchema(bookmarkSchema, VERSE_COUNT), []);

export function removeBookmark(bookmarks: Bookmark[], verse: VerseReference): Bookmark[] {
  return bookmarks.filter((bookmark) => !isSameVerse(bookmark, verse));
}

/** Inserts `bookmark` by its creation time, so that undoing a removal restores its position. */
export function addBookmark(bookmarks: Bookmark[], bookmark: Bookmark): Bookmark[] {
  return [bookmark, ...removeBookmark(bookmarks, bookmark)].sort((first, second) => second.createdAt - first.createdAt);
}
