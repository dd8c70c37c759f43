import type { Unsubscribe } from '@/utils/emitter';

import type { ResponseBody } from './api';

export type PushMessage = ResponseBody<'listPushMessages'>['messages'][number];

/** A message whose handler rejects is delivered again later. */
export type PushHandler = (message: PushMessage) => Promise<void>;

export interface PushService {
  /** Subscribes this phone to the messages of the signed-in account. Does nothing while signed out. */
  register(): Promise<void>;
  onMessage(handler: PushHandler): Unsubscribe;
}
