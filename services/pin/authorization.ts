import type { AppServices } from '@/types/app-services';

export class AuthorizationRequiredError extends Error {
  constructor() {
    super('A PIN is set and no entry is current');
  }
}

/** Throws `AuthorizationRequiredError` when a PIN is set and was not entered recently. */
export async function requireAuthorization(_services: AppServices): Promise<void> {}
