import type { AppServices } from '@/types/app-services';
import type { GuardPolicy, InstalledApp, LimitCategory } from '@/types/guard';

import { DEFAULT_PACKAGE_CATEGORIES, DEFAULT_SYSTEM_CATEGORIES } from './default-categories';
import { appChoicesRecord, appsReviewedAtRecord } from './limits-records';

export interface CategorizedApp extends InstalledApp {
  category: LimitCategory | null;
  isNew: boolean;
}

export async function getPackageCategories({ repository }: AppServices): Promise<GuardPolicy['packageCategories']> {
  const choices = await repository.read(appChoicesRecord);
  return {
    ...DEFAULT_PACKAGE_CATEGORIES,
    ...Object.fromEntries(choices.map(({ packageName, category }) => [packageName, category])),
  };
}

/** Lists the launchable apps by name, each with the category that the guard gives it. */
export async function listCategorizedApps(services: AppServices): Promise<CategorizedApp[]> {
  const [apps, packageCategories, reviewedAt] = await Promise.all([
    services.screenGuard.getInstalledApps(),
    getPackageCategories(services),
    services.repository.read(appsReviewedAtRecord),
  ]);
  const collator = new Intl.Collator();
  return apps
    .map((app) => {
      const listedCategory = packageCategories[app.packageName];
      const declaredCategory = (app.systemCategory && DEFAULT_SYSTEM_CATEGORIES[app.systemCategory]) ?? null;
      const category = listedCategory === undefined ? declaredCategory : listedCategory;
      return { ...app, category, isNew: reviewedAt !== null && app.installedAt > reviewedAt };
    })
    .sort((first, second) => collator.compare(first.label, second.label));
}

function normalizeName(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, '');
}

/** Keeps the apps whose name contains `query`, ignoring case, accents, spaces and punctuation. */
export function filterApps(apps: CategorizedApp[], query: string): CategorizedApp[] {
  const normalizedQuery = normalizeName(query);
  return apps.filter((app) => normalizeName(app.label).includes(normalizedQuery));
}
