import { endAuthorization } from '@/services/pin/authorization';
import { enterPin, setPin } from '@/services/pin/pin-service';
import type { AppServices } from '@/types/app-services';

export const TEST_PIN = '482915';
export const WRONG_PIN = '907311';

/** Sets TEST_PIN and ends the authorization that setting it gives. */
export async function setUpLockedPin(services: AppServices) {
  await setPin(services, TEST_PIN);
  endAuthorization(services);
}

export async function enterWrongPins(services: AppServices, attemptCount: number) {
  for (let index = 0; index < attemptCount; index++) await enterPin(services, WRONG_PIN);
}
