import { partition } from 'es-toolkit';

import type { AppServices } from '@/types/app-services';
import type { InstalledApp, LimitCategory } from '@/types/guard';

import { getAppCategory, isAppNew, type AppAssignments } from './app-categories';

export interface ListedApp extends InstalledApp {
  /** `label` without case, accents, spaces and punctuation. */
  searchKey: string;
}

export interface AppFilter {
  query: string;
  category: LimitCategory | null | 'all';
}

function toSearchKey(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, '');
}

/** Sorts by `searchKey`, because on Hermes each comparison of an `Intl.Collator` is a call into Java. */
export async function listInstalledApps({ screenGuard }: AppServices): Promise<ListedApp[]> {
  return (await screenGuard.getInstalledApps())
    .map((app) => ({ ...app, searchKey: toSearchKey(app.label) }))
    .sort((first, second) => (first.searchKey < second.searchKey ? -1 : 1));
}

/** Returns the apps that match `query` and `category`, with the new ones first. */
export function filterApps(
  apps: ListedApp[],
  assignments: AppAssignments,
  { query, category }: AppFilter,
): ListedApp[] {
  const queryKey = toSearchKey(query);
  const matches = apps.filter(
    (app) => app.searchKey.includes(queryKey) && (category === 'all' || getAppCategory(app, assignments) === category),
  );
  return partition(matches, (app) => isAppNew(app, assignments)).flat();
}
