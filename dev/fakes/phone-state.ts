import type { FakeClock } from './clock';
import type { FakeStorage } from './key-value-store';
import type { FakePermissions } from './permissions';
import type { FakeAudioState, FakeLifecycle, FakeNetwork, FakeSystem } from './system';

/** The fakes that the other fakes depend on. */
export interface PhoneState {
  storage: FakeStorage;
  audioState: FakeAudioState;
  clock: FakeClock;
  lifecycle: FakeLifecycle;
  network: FakeNetwork;
  permissions: FakePermissions;
  system: FakeSystem;
}
