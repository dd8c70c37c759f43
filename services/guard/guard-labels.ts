import { memoize } from 'es-toolkit';

import { getTranslator } from '@/services/localization/translator';
import type { GuardLabels } from '@/types/guard';
import { LIMIT_CATEGORIES } from '@/types/limits';
import type { Language } from '@/types/preferences';
import { createKeyedObject } from '@/utils/keyed-object';

export function createGuardLabels(language: Language): GuardLabels {
  const t = getTranslator(language);
  return {
    serviceChannelName: t('reminder.native.serviceChannel'),
    alertChannelName: t('reminder.native.alertChannel'),
    serviceNotification: { title: t('reminder.native.serviceTitle'), body: t('reminder.native.serviceBody') },
    limitWarnings: createKeyedObject(LIMIT_CATEGORIES, (category) => ({
      title: t('reminder.native.warningTitle', { category: t(`common.categories.${category}`) }),
      body: t('reminder.native.warningBody'),
    })),
    protectionPaused: {
      title: t('protection.permissionNeeded'),
      body: t('reminder.native.protectionPausedBody'),
    },
    overlayTitles: {
      reminder: t('reminder.label'),
      prayerPause: t('reminder.native.prayerPauseTitle'),
      block: t('reminder.native.blockTitle'),
    },
    overlayButton: t('reminder.native.overlayButton'),
  };
}

/** Memoized, because translating the labels takes longer than the rest of a policy. */
export const getGuardLabels = memoize(createGuardLabels);
