import type { PushHandler, PushService } from '@/types/push';

import type { PhoneState } from './phone-state';

export interface FakePushService extends PushService {
  registrationCount: number;
  /** Delivers a "new phone signed in" message dated now. */
  emitTestMessage(): Promise<void>;
}

export function createFakePushService({ clock, system }: PhoneState): FakePushService {
  const handlers = new Set<PushHandler>();
  const push: FakePushService = {
    registrationCount: 0,
    register: async () => void push.registrationCount++,
    onMessage(handler) {
      handlers.add(handler);
      return () => void handlers.delete(handler);
    },
    async emitTestMessage() {
      for (const handler of handlers)
        await handler({ id: system.createId(), type: 'newSignIn', createdAt: clock.getNowMs() });
    },
  };
  return push;
}
