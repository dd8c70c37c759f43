import { type ReactElement, useState } from 'react';

import { Dialog } from '@/components/ui/Dialog';
import { TextField } from '@/components/ui/TextField';
import { useTranslation } from '@/hooks/preferences-provider';
import { parseAyahInput } from '@/services/quran/ayah-input';
import { getAyahCount, type VerseReference } from '@/services/quran/verse-reference';

interface GoToVerseDialogProps {
  surah: number;
  onSelect: (verse: VerseReference) => void;
  onDismiss: () => void;
}

export function GoToVerseDialog({ surah, onSelect, onDismiss }: GoToVerseDialogProps): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const ayah = parseAyahInput(text, surah);
  const limits = { minimum: 1, maximum: getAyahCount(surah) };

  function submitAyah(): void {
    if (ayah === null) return setIsSubmitted(true);
    onDismiss();
    onSelect({ surah, ayah });
  }

  return (
    <Dialog
      title={t('quran.goTo.title')}
      action={{ label: t('quran.goTo.action'), onPress: submitAyah }}
      onDismiss={onDismiss}
    >
      <TextField
        autoFocus
        label={t('quran.goTo.label')}
        hint={t('quran.goTo.hint', limits)}
        error={isSubmitted && ayah === null ? t('quran.goTo.invalid', limits) : undefined}
        inputMode="numeric"
        enterKeyHint="go"
        value={text}
        onChangeText={setText}
        onSubmitEditing={submitAyah}
      />
    </Dialog>
  );
}
