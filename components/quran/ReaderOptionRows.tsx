import type { ReactElement } from 'react';

import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { StepperRow } from '@/components/ui/StepperRow';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useTranslation } from '@/hooks/preferences-provider';
import { useUpdateReaderSettings } from '@/hooks/reading-store';
import { RECITER_IDS, RECITERS } from '@/services/audio/reciters';
import { ARABIC_SIZES, type ReaderSettings } from '@/services/quran/reader-settings';

interface OptionRowProps {
  settings: ReaderSettings;
}

export function TextSizeRow({ settings }: OptionRowProps): ReactElement {
  const { t } = useTranslation();
  const updateSettings = useUpdateReaderSettings();
  return (
    <StepperRow
      title={t('quran.options.arabicSize')}
      value={ARABIC_SIZES.indexOf(settings.arabicSize)}
      minimum={0}
      maximum={ARABIC_SIZES.length - 1}
      formatValue={() => String(settings.arabicSize)}
      onChange={(index) => updateSettings({ arabicSize: ARABIC_SIZES[index] })}
    />
  );
}

interface ReaderSwitchRowProps extends OptionRowProps {
  name: 'isWordByWord' | 'showsTransliteration' | 'showsTranslation' | 'continuesToNextSurah';
}

export function ReaderSwitchRow({ settings, name }: ReaderSwitchRowProps): ReactElement {
  const { t } = useTranslation();
  const updateSettings = useUpdateReaderSettings();
  // The word-by-word view always has the transliteration under each word.
  const isImplied = name === 'showsTransliteration' && settings.isWordByWord;
  return (
    <SwitchRow
      title={t(`quran.options.${name}`)}
      isOn={settings[name] || isImplied}
      disabled={isImplied}
      onChange={(isOn) => updateSettings({ [name]: isOn })}
    />
  );
}

export function ReciterRow({ settings }: OptionRowProps): ReactElement {
  const { t } = useTranslation();
  const updateSettings = useUpdateReaderSettings();
  return (
    <ChoiceRow
      title={t('audio.reciter')}
      choices={RECITER_IDS.map((value) => ({
        value,
        title: RECITERS[value].name,
        description: t(`audio.reciterStyles.${value}`),
      }))}
      selectedValue={settings.reciterId}
      onSelect={(reciterId) => updateSettings({ reciterId })}
    />
  );
}
