import { Mutex } from 'async-mutex';

import { speechRecognitionModule } from '@/modules/speech-recognition';
import type { RecognitionOutcome, RecognitionRequest, SpeechRecognizer } from '@/types/speech';

const MODEL_ARCHIVE = {
  url: process.env.EXPO_PUBLIC_SPEECH_MODEL_URL || 'https://alphacephei.com/vosk/models/vosk-model-small-ar-0.3.zip',
  checksum: process.env.EXPO_PUBLIC_SPEECH_MODEL_CHECKSUM || 'MD5:0eb578c0779f85ef039b7ee5bc1b64ed',
};

async function runSession({ modelUri, grammar, signal, onEvent }: RecognitionRequest): Promise<RecognitionOutcome> {
  if (signal.aborted) return 'stopped';
  const stopRecognition = (): void => speechRecognitionModule.stopRecognition();
  signal.addEventListener('abort', stopRecognition);
  try {
    return await new Promise((resolve) => {
      speechRecognitionModule.addListener('onRecognitionEvent', onEvent);
      speechRecognitionModule.addListener('onRecognitionEnd', ({ outcome }) => resolve(outcome));
      speechRecognitionModule.startRecognition(modelUri, JSON.stringify(grammar));
    });
  } finally {
    signal.removeEventListener('abort', stopRecognition);
    speechRecognitionModule.removeAllListeners('onRecognitionEvent');
    speechRecognitionModule.removeAllListeners('onRecognitionEnd');
  }
}

export function createSpeechRecognizer(): SpeechRecognizer {
  // Native events carry no session id, so a session starts only after the preceding one has ended.
  const mutex = new Mutex();
  return {
    modelArchive: MODEL_ARCHIVE,
    installModel: ({ archiveUri, checksum, modelUri }) =>
      speechRecognitionModule.installModel(archiveUri, checksum, modelUri),
    recognize: (request) => mutex.runExclusive(() => runSession(request)),
  };
}
