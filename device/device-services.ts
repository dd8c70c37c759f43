import { createRepository } from '@/services/storage/repository';
import type { AppServices } from '@/types/app-services';

import { createApi } from './api';
import { createAudioOutput } from './audio';
import { createAudioState } from './audio-state';
import { createClock } from './clock';
import { createContentDatabase } from './content-database';
import { createFileStore } from './files';
import { createLocationProvider } from './location';
import { createNotifications } from './notifications';
import { createPermissions } from './permissions';
import { createPushService } from './push';
import { createScreenGuard } from './screen-guard';
import { createMotionSensors } from './sensors';
import { createSpeechRecognizer } from './speech';
import { createKeyValueStore, createSecureStore } from './storage';
import { createLifecycle, createNetworkStatus, createSystemServices } from './system';

export function createDeviceServices(): AppServices {
  const screenGuard = createScreenGuard();
  const system = createSystemServices();
  const services: Omit<AppServices, 'push'> = {
    api: createApi(),
    audio: createAudioOutput(system.logError),
    audioState: createAudioState(),
    clock: createClock(),
    contentDatabase: createContentDatabase(),
    files: createFileStore(),
    lifecycle: createLifecycle(screenGuard),
    location: createLocationProvider(),
    network: createNetworkStatus(),
    notifications: createNotifications(),
    permissions: createPermissions(),
    repository: createRepository(createKeyValueStore()),
    screenGuard,
    secureStore: createSecureStore(),
    sensors: createMotionSensors(),
    speech: createSpeechRecognizer(),
    system,
  };
  return { ...services, push: createPushService(services) };
}
