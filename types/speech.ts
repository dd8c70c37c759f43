/** The zip file that holds the speech model. */
interface SpeechModelArchive {
  url: string;
  /** `MD5:<hex>` or `SHA-256:<hex>`. */
  checksum: string;
}

interface ModelInstallRequest {
  archiveUri: string;
  checksum: string;
  /** The directory to create. It appears only when the model in it is complete. */
  modelUri: string;
}

export type ModelInstallOutcome = 'installed' | 'invalidContent' | 'diskFull';

export type RecognitionEvent =
  /** The model is loaded and the microphone is open. */
  | { type: 'ready' }
  /** The loudness of the input, from 0 to 1. */
  | { type: 'level'; level: number }
  /** The current utterance so far. It replaces the preceding partial text. */
  | { type: 'partial'; text: string }
  /** The finished utterance. The next partial text starts a new one. */
  | { type: 'final'; text: string };

export type RecognitionOutcome = 'stopped' | 'interrupted' | 'microphoneUnavailable' | 'modelUnreadable';

export interface RecognitionRequest {
  modelUri: string;
  /** The phrases that the recognizer may hear, in Vosk's grammar format. */
  grammar: string[];
  /** Aborting stops the recording; the last utterance is still delivered. */
  signal: AbortSignal;
  onEvent: (event: RecognitionEvent) => void;
}

/** On-device speech recognition. Audio never crosses this interface. */
export interface SpeechRecognizer {
  modelArchive: SpeechModelArchive;
  /** Verifies the archive and unpacks it. */
  installModel(request: ModelInstallRequest): Promise<ModelInstallOutcome>;
  /** Records until `request.signal` aborts, and resolves once the microphone and the model are released. */
  recognize(request: RecognitionRequest): Promise<RecognitionOutcome>;
}
