import { createRepository } from '@/services/storage/repository';
import type { AppServices } from '@/types/app-services';
import type { PermissionName } from '@/types/permissions';

import { createFakeAudioOutput } from './audio';
import { createFakeClock, type FakeClockOptions } from './clock';
import { createFakeFileStore } from './files';
import { createFakeScreenGuard } from './guard/screen-guard';
import { createFakeKeyValueStore, createFakeSecureStore, type FakeStorage } from './key-value-store';
import { createFakeLocationProvider } from './location';
import { createFakeNotifications } from './notifications';
import type { PhoneState } from './phone-state';
import { createFakePermissions } from './permissions';
import { createFakePushService } from './push';
import { createFakeMotionSensors } from './sensors';
import { createFakeSpeechRecognizer } from './speech';
import { createFakeAudioState, createFakeLifecycle, createFakeNetwork, createFakeSystem } from './system';

/** `AppServices`, with the controls of each fake. */
export interface FakePhone
  extends PhoneState, Pick<AppServices, 'api' | 'contentDatabase' | 'repository' | 'secureStore'> {
  audio: ReturnType<typeof createFakeAudioOutput>;
  files: ReturnType<typeof createFakeFileStore>;
  keyValueStore: ReturnType<typeof createFakeKeyValueStore>;
  location: ReturnType<typeof createFakeLocationProvider>;
  notifications: ReturnType<typeof createFakeNotifications>;
  push: ReturnType<typeof createFakePushService>;
  screenGuard: ReturnType<typeof createFakeScreenGuard>;
  sensors: ReturnType<typeof createFakeMotionSensors>;
  speech: ReturnType<typeof createFakeSpeechRecognizer>;
}

export interface FakePhoneOptions extends FakeClockOptions {
  /** A phone created on the storage of an earlier one is that phone after a restart of the app. */
  storage: FakeStorage;
  locale: string;
  grantedPermissions: readonly PermissionName[];
  contentDatabase: AppServices['contentDatabase'];
  createApi: (state: PhoneState) => AppServices['api'];
}

export function createFakePhone(options: FakePhoneOptions): FakePhone {
  const { storage } = options;
  const keyValueStore = createFakeKeyValueStore(storage);
  const state: PhoneState = {
    storage,
    audioState: createFakeAudioState(),
    clock: createFakeClock(storage, options),
    lifecycle: createFakeLifecycle(),
    network: createFakeNetwork(storage),
    permissions: createFakePermissions(storage, options.grantedPermissions),
    system: createFakeSystem(options.locale),
  };
  return {
    ...state,
    api: options.createApi(state),
    audio: createFakeAudioOutput(state),
    contentDatabase: options.contentDatabase,
    files: createFakeFileStore(state),
    keyValueStore,
    location: createFakeLocationProvider(state),
    notifications: createFakeNotifications(state),
    push: createFakePushService(state),
    repository: createRepository(keyValueStore),
    screenGuard: createFakeScreenGuard(state),
    secureStore: createFakeSecureStore(storage),
    sensors: createFakeMotionSensors(state),
    speech: createFakeSpeechRecognizer(state),
  };
}
