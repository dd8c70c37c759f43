import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { ActionMenu, type MenuAction } from '@/components/ui/ActionMenu';
import { usePreferences, useTranslation } from '@/hooks/preferences-provider';
import { useGetVerseLabel } from '@/hooks/quran-store';
import { useMarkLastRead } from '@/hooks/reading-store';
import { useServiceMutation } from '@/hooks/service-mutation';
import { useServices } from '@/hooks/services-provider';
import { useSnackbar } from '@/hooks/snackbar-provider';
import { getRecitationPlayer } from '@/services/audio/recitation-player';
import type { ReaderVerse } from '@/services/quran/quran-content';
import { formatSharedVerse } from '@/services/quran/verse-text';
import type { SurahRow } from '@/types/content';
import type { VerseRange } from '@/types/quran';

import { RepeatDialog } from './RepeatDialog';

interface VerseMenuProps {
  /** Null while the menu is closed. The component stays mounted, because its actions outlast the menu. */
  verse: ReaderVerse | null;
  surah: SurahRow;
  canPlay: boolean;
  onDismiss: () => void;
}

export function VerseMenu({ verse, surah, canPlay, onDismiss }: VerseMenuProps): ReactElement | null {
  const { t } = useTranslation();
  const { translationLanguage } = usePreferences();
  const { showSnackbar } = useSnackbar();
  const player = getRecitationPlayer(useServices());
  const getVerseLabel = useGetVerseLabel();
  const markLastRead = useMarkLastRead();
  const [repeatRange, setRepeatRange] = useState<VerseRange | null>(null);
  const errorOptions = { getErrorMessage: () => t('quran.menu.shareFailed') };
  const copyText = useServiceMutation(({ system }, text: string) => system.copyText(text), errorOptions);
  const shareText = useServiceMutation(({ system }, text: string) => system.shareText(text), errorOptions);

  if (repeatRange) return <RepeatDialog initialPlan={repeatRange} onDismiss={() => setRepeatRange(null)} />;
  if (!verse) return null;

  const range = { surah: verse.surah, fromAyah: verse.ayah, toAyah: verse.ayah };
  const text = formatSharedVerse(verse, surah, translationLanguage);
  const playOptions = { disabled: !canPlay, description: canPlay ? undefined : t('audio.needsInternet') };
  const actions: MenuAction[] = [
    { icon: 'flag', title: t('quran.lastRead.mark'), onPress: () => markLastRead(verse) },
    { icon: 'play', title: t('audio.playOnlyVerse'), onPress: () => player.playRange(range), ...playOptions },
    { icon: 'repeat', title: t('audio.repeat.title'), onPress: () => setRepeatRange(range), ...playOptions },
    {
      icon: 'mic',
      title: t('quran.menu.memorize'),
      onPress: () => router.push({ pathname: '/memorize', params: range }),
    },
    {
      icon: 'copy',
      title: t('quran.menu.copy'),
      onPress: () => copyText.mutate(text, { onSuccess: () => showSnackbar({ message: t('quran.menu.copied') }) }),
    },
    { icon: 'share-2', title: t('common.share'), onPress: () => shareText.mutate(text) },
  ];

  return <ActionMenu title={getVerseLabel(verse)} actions={actions} onDismiss={onDismiss} />;
}
