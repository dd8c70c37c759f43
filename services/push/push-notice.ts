import { updateSession } from '@/services/account/session';
import { formatDate, formatTime } from '@/services/localization/formatting';
import { getTranslator } from '@/services/localization/translator';
import { getPreferences } from '@/services/preferences/preferences-service';
import type { AppServices } from '@/types/app-services';
import type { Clock } from '@/types/clock';
import type { Language } from '@/types/preferences';
import type { PushMessage } from '@/types/push';
import { toLocalDate } from '@/utils/local-date';

export function formatSignInNotice(clock: Clock, language: Language, atMs: number): { title: string; body: string } {
  const t = getTranslator(language);
  const timeZone = clock.getTimeZone();
  const date = formatDate(toLocalDate(atMs, timeZone), language, 'long');
  const time = formatTime(atMs, timeZone, clock.uses24HourFormat());
  return { title: t('account.newSignIn.title'), body: t('account.newSignIn.body', { date, time }) };
}

/** Keeps `message` for the account screen and posts a notification. Resolves to false if notifications are off. */
export async function presentPushMessage(services: AppServices, message: PushMessage): Promise<boolean> {
  const { clock, notifications, permissions } = services;
  // A newer server may send a type that this version of the app does not know.
  if (message.type !== 'newSignIn') return true;
  await updateSession(services, (session) => session && { ...session, newSignInAtMs: message.createdAt });
  if (!(await permissions.isGranted('notifications')) || (await notifications.isChannelBlocked('messages')))
    return false;
  const { language } = await getPreferences(services);
  const notice = formatSignInNotice(clock, language, message.createdAt);
  await notifications.showNotification({ id: `push-${message.id}`, channel: 'messages', ...notice });
  return true;
}
