import type { AppServices } from '@/types/app-services';
import type { GuardPolicy, InstalledApp, LimitCategory } from '@/types/guard';

import { DEFAULT_PACKAGE_CATEGORIES, DEFAULT_SYSTEM_CATEGORIES } from './default-categories';
import { appChoicesRecord, appsReviewedAtRecord, type AppChoice } from './limits-records';

export interface AppAssignments {
  packageCategories: GuardPolicy['packageCategories'];
  reviewedAt: number | null;
}

export function getPackageCategories(choices: AppChoice[]): GuardPolicy['packageCategories'] {
  return {
    ...DEFAULT_PACKAGE_CATEGORIES,
    ...Object.fromEntries(choices.map(({ packageName, category }) => [packageName, category])),
  };
}

export async function getAppAssignments({ repository }: AppServices): Promise<AppAssignments> {
  return {
    packageCategories: getPackageCategories(await repository.read(appChoicesRecord)),
    reviewedAt: await repository.read(appsReviewedAtRecord),
  };
}

/** Returns the category that the guard gives `app`. */
export function getAppCategory(app: InstalledApp, { packageCategories }: AppAssignments): LimitCategory | null {
  const listedCategory = packageCategories[app.packageName];
  if (listedCategory !== undefined) return listedCategory;
  return (app.systemCategory && DEFAULT_SYSTEM_CATEGORIES[app.systemCategory]) ?? null;
}

export function isAppNew(app: InstalledApp, { reviewedAt }: AppAssignments): boolean {
  return reviewedAt !== null && app.installedAt > reviewedAt;
}
