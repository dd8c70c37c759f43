import type { UseQueryResult } from '@tanstack/react-query';

import { type ReaderSettings, readerSettingsRecord } from '@/services/quran/reader-settings';
import {
  addBookmark,
  type Bookmark,
  bookmarksRecord,
  type LastRead,
  lastReadRecord,
  removeBookmark,
} from '@/services/quran/reading-marks';
import { formatVerseReference, isSameVerse, type VerseReference } from '@/services/quran/verse-reference';

import { useTranslation } from './preferences-provider';
import { useRecordUpdate } from './record-update';
import { useRecord } from './service-query';
import { useServices } from './services-provider';
import { useSnackbar } from './snackbar-provider';

export function useReaderSettings(): UseQueryResult<ReaderSettings> {
  return useRecord(readerSettingsRecord);
}

export function useUpdateReaderSettings(): (changes: Partial<ReaderSettings>) => void {
  const updateSettings = useRecordUpdate(readerSettingsRecord);
  return (changes) => updateSettings((settings) => ({ ...settings, ...changes }));
}

export function useLastRead(): UseQueryResult<LastRead | null> {
  return useRecord(lastReadRecord);
}

export function useMarkLastRead(): (verse: VerseReference) => void {
  const { clock, system } = useServices();
  const { t } = useTranslation();
  const { showSnackbar } = useSnackbar();
  const previousLastRead = useLastRead().data ?? null;
  const updateLastRead = useRecordUpdate(lastReadRecord);

  return ({ surah, ayah }) => {
    const lastRead = { surah, ayah, updatedAt: clock.getNowMs() };
    system.playHaptic('success');
    updateLastRead(
      () => lastRead,
      () =>
        showSnackbar({
          message: t('quran.lastRead.marked', { verse: formatVerseReference(lastRead) }),
          action: { label: t('common.undo'), onPress: () => updateLastRead(() => previousLastRead) },
        }),
    );
  };
}

export function useBookmarks(): UseQueryResult<Bookmark[]> {
  return useRecord(bookmarksRecord);
}

export function useToggleBookmark(): (verse: VerseReference) => void {
  const { clock } = useServices();
  const { t } = useTranslation();
  const { showSnackbar } = useSnackbar();
  const { data: currentBookmarks } = useBookmarks();
  const updateBookmarks = useRecordUpdate(bookmarksRecord);
  const saveBookmark = (bookmark: Bookmark): void => updateBookmarks((bookmarks) => addBookmark(bookmarks, bookmark));

  return ({ surah, ayah }) => {
    const bookmark = currentBookmarks?.find((candidate) => isSameVerse(candidate, { surah, ayah }));
    if (!bookmark) return saveBookmark({ surah, ayah, createdAt: clock.getNowMs() });
    updateBookmarks(
      (bookmarks) => removeBookmark(bookmarks, bookmark),
      () =>
        showSnackbar({
          message: t('quran.bookmarks.removed', { verse: formatVerseReference(bookmark) }),
          action: { label: t('common.undo'), onPress: () => saveBookmark(bookmark) },
        }),
    );
  };
}
