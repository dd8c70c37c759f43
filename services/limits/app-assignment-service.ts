import { updateGuardSetting } from '@/services/guard/guard-policy';
import { isAuthorized, requireAuthorization } from '@/services/pin/authorization';
import type { AppServices } from '@/types/app-services';

import { appChoicesRecord, appsReviewedAtRecord, type AppChoice } from './limits-records';

export async function setAppCategory(services: AppServices, newChoice: AppChoice): Promise<void> {
  await requireAuthorization(services, 'changeAppCategory');
  await updateGuardSetting(services, appChoicesRecord, (choices) => [
    ...choices.filter((choice) => choice.packageName !== newChoice.packageName),
    newChoice,
  ]);
}

/** Does nothing while the PIN is locked, so that a child cannot hide a new app from the parent by opening the list. */
export async function markAppsReviewed(services: AppServices): Promise<void> {
  if (await isAuthorized(services))
    await services.repository.update(appsReviewedAtRecord, () => services.clock.getNowMs());
}

/** Treats the apps that are present at the first launch as reviewed. */
export async function initializeAppReview({ repository, clock }: AppServices): Promise<void> {
  await repository.update(appsReviewedAtRecord, (reviewedAt) => reviewedAt ?? clock.getNowMs());
}
