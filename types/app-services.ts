import type { ApiClient } from './api';
import type { AudioOutput } from './audio';
import type { AudioState } from './audio-state';
import type { Clock } from './clock';
import type { ContentDatabase } from './content';
import type { FileStore } from './files';
import type { ScreenGuard } from './guard';
import type { LocationProvider } from './location';
import type { Notifications } from './notifications';
import type { Permissions } from './permissions';
import type { PushService } from './push';
import type { MotionSensors } from './sensors';
import type { SpeechRecognizer } from './speech';
import type { Repository, SecureStore } from './storage';
import type { AppLifecycle, NetworkStatus, SystemServices } from './system';

/** Everything that the app needs from the phone. An entry point creates one instance for the whole process. */
export interface AppServices {
  api: ApiClient;
  audio: AudioOutput;
  audioState: AudioState;
  clock: Clock;
  contentDatabase: ContentDatabase;
  files: FileStore;
  lifecycle: AppLifecycle;
  location: LocationProvider;
  network: NetworkStatus;
  notifications: Notifications;
  permissions: Permissions;
  push: PushService;
  repository: Repository;
  screenGuard: ScreenGuard;
  secureStore: SecureStore;
  sensors: MotionSensors;
  speech: SpeechRecognizer;
  system: SystemServices;
}
