import { Mutex } from 'async-mutex';

import { runWithToken } from '@/services/account/session';
import type { AppServices } from '@/types/app-services';
import type { PushHandler, PushService } from '@/types/push';

/** Registers with Jeda's server, and collects the account's messages then and on each return to the foreground. */
export function createServerPushService(services: Omit<AppServices, 'push'>): PushService {
  const { api, lifecycle, system } = services;
  const handlers = new Set<PushHandler>();
  const mutex = new Mutex();

  async function deliverMessages(token: string): Promise<void> {
    const { messages } = await api.listPushMessages(token);
    for (const message of messages) {
      if (handlers.size === 0) return;
      await Promise.all([...handlers].map((handler) => handler(message)));
      await api.acknowledgePushMessages({ ids: [message.id] }, token);
    }
  }

  function register(): Promise<void> {
    return mutex.runExclusive(() =>
      runWithToken(services, async (token) => {
        await api.registerPush(token);
        await deliverMessages(token);
      }),
    );
  }

  // Registration is repeated because it renews the session, and because the first attempt may have failed.
  lifecycle.subscribe((isForeground) => {
    if (isForeground && handlers.size > 0) register().catch(system.logError);
  });

  return {
    register,
    onMessage(handler) {
      handlers.add(handler);
      return () => void handlers.delete(handler);
    },
  };
}
