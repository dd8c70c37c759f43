import { useEffect, useState, type ReactElement } from 'react';

import type { FakePhone } from '@/dev/fakes/fake-phone';
import { parseRange } from '@/services/memorization/range-input';
import { listRangeVerses } from '@/services/memorization/range-words';
import { UNKNOWN_TOKEN } from '@/services/memorization/spoken-forms';

import { Checkbox, Section, type PanelProps } from './controls';

/** Each scenario returns what is said for the word at `wordIndex` of the range. */
const SCENARIOS: Record<string, (word: string, wordIndex: number) => string> = {
  'The range, with mistakes': (word, wordIndex) => ({ 6: UNKNOWN_TOKEN, 11: '' })[wordIndex % 15] ?? word,
  'The range, correctly': (word) => word,
  Noise: () => UNKNOWN_TOKEN,
  Silence: () => '',
};

async function createTranscript(phone: FakePhone, scenarioName: string): Promise<string> {
  const range = parseRange(Object.fromEntries(new URLSearchParams(window.location.search)));
  const verses = range ? await listRangeVerses(phone.contentDatabase, range) : [];
  return verses
    .map(({ words, wordOffset }) =>
      words.map((word, offset) => SCENARIOS[scenarioName]?.(word.text_imlai, wordOffset + offset)).join(' '),
    )
    .join('\n');
}

export function SpeechSection({ phone }: PanelProps): ReactElement {
  const { speech } = phone;
  const [scenarioName, setScenarioName] = useState('The range, with mistakes');
  const [typedText, setTypedText] = useState('');

  useEffect(() => {
    Object.assign(phone.speech, {
      readTranscript: async () => typedText.trim() || createTranscript(phone, scenarioName),
    });
  }, [phone, scenarioName, typedText]);

  return (
    <Section title="Recitation">
      <label>
        The microphone hears{' '}
        <select
          value={scenarioName}
          disabled={typedText.trim() !== ''}
          onChange={(event) => setScenarioName(event.target.value)}
        >
          {Object.keys(SCENARIOS).map((name) => (
            <option key={name}>{name}</option>
          ))}
        </select>
      </label>
      <label>
        Or this text <textarea dir="rtl" value={typedText} onChange={(event) => setTypedText(event.target.value)} />
      </label>
      <Checkbox
        label="Model download is damaged"
        isChecked={speech.installOutcome === 'invalidContent'}
        onChange={(isDamaged) => Object.assign(speech, { installOutcome: isDamaged ? 'invalidContent' : 'installed' })}
      />
      <Checkbox
        label="Model cannot be opened"
        isChecked={speech.isModelUnreadable}
        onChange={(isModelUnreadable) => Object.assign(speech, { isModelUnreadable })}
      />
    </Section>
  );
}
