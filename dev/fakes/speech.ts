import { MODEL_PATH, MODEL_UNPACKED_BYTES } from '@/services/memorization/speech-model';
import type { ModelInstallOutcome, RecognitionOutcome, RecognitionRequest, SpeechRecognizer } from '@/types/speech';

import { createFakeFileStore } from './files';
import type { PhoneState } from './phone-state';

const FAKE_WORD_INTERVAL_MS = 450;

export interface FakeSpeechRecognizer extends SpeechRecognizer {
  /** Returns what the next recording hears: one utterance per line, one word every `FAKE_WORD_INTERVAL_MS`. */
  readTranscript: () => Promise<string>;
  installOutcome: ModelInstallOutcome;
  isModelUnreadable: boolean;
  /** The request that holds the microphone, if any. */
  activeRequest: RecognitionRequest | null;
  /** Writes the model's files, as a finished installation does. */
  addModel(): void;
}

/** Streams a chosen transcript. Like the phone, it refuses the microphone during a call and stops when one starts. */
export function createFakeSpeechRecognizer(state: PhoneState): FakeSpeechRecognizer {
  const { callState } = state.audioState;
  const files = createFakeFileStore(state);

  function streamTranscript({ signal, onEvent }: RecognitionRequest, transcript: string): Promise<RecognitionOutcome> {
    const utterances = transcript.split('\n').map((line) => line.match(/\S+/g) ?? []);
    const heardWords: string[] = [];

    function finishUtterance(): void {
      // Emptied first, because the listener may stop the session, which finishes the utterance again.
      onEvent({ type: 'final', text: heardWords.splice(0).join(' ') });
    }

    function emitNextWord(): void {
      const word = utterances[0]?.[heardWords.length];
      onEvent({ type: 'level', level: word ? Math.min(1, word.length / 7) : 0 });
      if (word) {
        heardWords.push(word);
        onEvent({ type: 'partial', text: heardWords.join(' ') });
      } else if (utterances.shift()) finishUtterance();
    }

    return new Promise((resolve) => {
      const timer = setInterval(emitNextWord, FAKE_WORD_INTERVAL_MS);
      const unsubscribe = callState.subscribe((isCallActive) => isCallActive && endSession('interrupted'));
      const stopSession = (): void => endSession('stopped');

      function endSession(outcome: RecognitionOutcome): void {
        clearInterval(timer);
        unsubscribe();
        signal.removeEventListener('abort', stopSession);
        if (outcome === 'stopped') finishUtterance();
        resolve(outcome);
      }

      signal.addEventListener('abort', stopSession);
      onEvent({ type: 'ready' });
    });
  }

  const speech: FakeSpeechRecognizer = {
    modelArchive: { url: 'https://speech.invalid/model.zip', checksum: 'MD5:0' },
    readTranscript: async () => '',
    installOutcome: 'installed',
    isModelUnreadable: false,
    activeRequest: null,
    addModel: () => files.writeFile(`${MODEL_PATH}/am/final.mdl`, { text: '', sizeBytes: MODEL_UNPACKED_BYTES }),
    installModel: async () => {
      if (speech.installOutcome === 'installed') speech.addModel();
      return speech.installOutcome;
    },
    recognize: async (request) => {
      if (speech.isModelUnreadable || (await files.getSize(MODEL_PATH)) === null) return 'modelUnreadable';
      if (callState.getValue()) return 'microphoneUnavailable';
      const transcript = await speech.readTranscript();
      if (request.signal.aborted) return 'stopped';
      speech.activeRequest = request;
      const outcome = await streamTranscript(request, transcript);
      speech.activeRequest = null;
      return outcome;
    },
  };
  return speech;
}
