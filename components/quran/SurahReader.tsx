import { useFocusEffect } from 'expo-router';
import { type ReactElement, useCallback, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Page } from '@/components/ui/Page';
import { QueryView } from '@/components/ui/QueryView';
import { SPACING } from '@/constants/layout';
import { useCanPlaySurah } from '@/hooks/audio-store';
import { usePreferences, useTranslation } from '@/hooks/preferences-provider';
import { useGetSurahName, useReaderContent } from '@/hooks/quran-store';
import { useReaderSettings } from '@/hooks/reading-store';
import { useServices } from '@/hooks/services-provider';
import { getRecitationPlayer, getRecitedVerse } from '@/services/audio/recitation-player';
import type { ReaderVerse } from '@/services/quran/quran-content';
import { isSameVerse, type VerseReference } from '@/services/quran/verse-reference';

import { AudioUnavailableBanner } from './AudioUnavailableBanner';
import { GoToVerseDialog } from './GoToVerseDialog';
import { MiniPlayer } from './MiniPlayer';
import { moveReader } from './reader-route';
import { ReaderOptionsDialog } from './ReaderOptionsDialog';
import { getTopAyah, VerseList, type VerseListRef } from './VerseList';
import { VerseMenu } from './VerseMenu';

/** Scrolling further than this crosses unmeasured verses, and can miss its target. */
const MAXIMUM_SCROLL_VERSE_COUNT = 4;

/** While the reader is in front, keeps the recited verse in view, into the next surah too. */
function useRecitationFollowing(surah: number, scrollToAyah: (ayah: number) => void): void {
  const services = useServices();
  useFocusEffect(
    useCallback(() => {
      const { state } = getRecitationPlayer(services);
      let previousRecitation = state.getValue();
      return state.subscribe((recitation) => {
        const previousVerse = previousRecitation && getRecitedVerse(previousRecitation);
        const verse = recitation && getRecitedVerse(recitation);
        previousRecitation = recitation;
        if (!verse || (previousVerse && isSameVerse(previousVerse, verse))) return;
        if (verse.surah === surah) scrollToAyah(verse.ayah);
        else if (previousVerse?.surah === surah) moveReader(verse);
      });
    }, [services, surah, scrollToAyah]),
  );
}

/** Mount it with a key that changes with `initialVerse`. */
export function SurahReader({ initialVerse }: { initialVerse: VerseReference }): ReactElement {
  const { surah } = initialVerse;
  const { t } = useTranslation();
  const { system } = useServices();
  const { translationLanguage } = usePreferences();
  const getSurahName = useGetSurahName();
  const contentQuery = useReaderContent(surah);
  const settingsQuery = useReaderSettings();
  const canPlay = useCanPlaySurah(surah);
  const listRef = useRef<VerseListRef>(null);
  // The list is mounted again at `anchor.ayah` after a distant jump, and when an option changes every verse's height.
  const [anchor, setAnchor] = useState({ ayah: initialVerse.ayah, jumpCount: 0 });
  const [openDialog, setOpenDialog] = useState<'goToVerse' | 'options' | null>(null);
  const [menuVerse, setMenuVerse] = useState<ReaderVerse | null>(null);
  const closeDialog = (): void => setOpenDialog(null);

  const scrollToAyah = useCallback((ayah: number) => {
    const list = listRef.current;
    if (list && Math.abs(ayah - getTopAyah(list)) <= MAXIMUM_SCROLL_VERSE_COUNT) {
      void list.scrollToIndex({ index: ayah > 1 ? ayah : 0, animated: true });
    } else {
      setAnchor(({ jumpCount }) => ({ ayah, jumpCount: jumpCount + 1 }));
    }
  }, []);
  useRecitationFollowing(surah, scrollToAyah);
  useFocusEffect(useCallback(() => system.keepScreenAwake(), [system]));

  function openOptions(): void {
    if (listRef.current) setAnchor({ ...anchor, ayah: getTopAyah(listRef.current) });
    setOpenDialog('options');
  }

  function showVerse(verse: VerseReference): void {
    if (verse.surah === surah) scrollToAyah(verse.ayah);
    else moveReader(verse);
  }

  const actions = (
    <>
      <IconButton icon="hash" label={t('quran.goTo.title')} onPress={() => setOpenDialog('goToVerse')} />
      <IconButton icon="type" label={t('quran.options.title')} onPress={openOptions} />
    </>
  );

  return (
    <Page title={getSurahName(surah)} actions={actions}>
      {!canPlay && (
        <View style={styles.banner}>
          <AudioUnavailableBanner surah={surah} />
        </View>
      )}
      <QueryView query={settingsQuery}>
        {(settings) => (
          <QueryView query={contentQuery}>
            {(content) => (
              <VerseList
                key={[
                  anchor.jumpCount,
                  settings.arabicSize,
                  settings.isWordByWord,
                  settings.showsTransliteration,
                  settings.showsTranslation && translationLanguage,
                ].join()}
                listRef={listRef}
                content={content}
                settings={settings}
                initialAyah={anchor.ayah}
                canPlay={canPlay}
                onOpenMenu={setMenuVerse}
              />
            )}
          </QueryView>
        )}
      </QueryView>
      <MiniPlayer onShowVerse={showVerse} />
      {openDialog === 'goToVerse' && <GoToVerseDialog surah={surah} onSelect={showVerse} onDismiss={closeDialog} />}
      {openDialog === 'options' && <ReaderOptionsDialog surah={surah} onDismiss={closeDialog} />}
      {contentQuery.data && (
        <VerseMenu
          verse={menuVerse}
          surah={contentQuery.data.surah}
          canPlay={canPlay}
          onDismiss={() => setMenuVerse(null)}
        />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({ banner: { paddingHorizontal: SPACING.cardGutter, paddingBottom: SPACING.sm } });
