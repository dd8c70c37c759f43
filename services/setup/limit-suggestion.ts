import { withTimeout } from 'es-toolkit';

import { getPreferences } from '@/services/preferences/preferences-service';
import type { AppServices } from '@/types/app-services';
import type { MinutesByCategory, SetupAnswers } from '@/types/setup';
import { SECOND_MS } from '@/utils/local-date';

export const SUGGESTION_TIMEOUT_MS = 5 * SECOND_MS;

export interface LimitSuggestion {
  limits: MinutesByCategory;
  /** The AI model's reason, or null when `limits` are the defaults. */
  reason: string | null;
}

const DEFAULT_SUGGESTION: LimitSuggestion = { limits: { social: 60, messaging: 60, games: 45 }, reason: null };

/** Asks the server, sending only the answers and the language. Offline, on a failure or a timeout, returns the defaults. */
export async function suggestLimits(
  services: AppServices,
  { goals, audience }: SetupAnswers,
): Promise<LimitSuggestion> {
  try {
    if (!(await services.network.isOnline())) return DEFAULT_SUGGESTION;
    const { language } = await getPreferences(services);
    return await withTimeout(() => services.api.suggestLimits({ language, goals, audience }), SUGGESTION_TIMEOUT_MS);
  } catch (error) {
    services.system.logError(error);
    return DEFAULT_SUGGESTION;
  }
}
