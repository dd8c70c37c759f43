import createContextHook from '@nkzw/create-context-hook';
import { useEffect, useState } from 'react';

import type { ProtectedAction } from '@/services/pin/authorization';
import { createObservable, type Observable } from '@/utils/observable';

import { useServices } from './services-provider';

interface PinPromptController {
  /** Null while the prompt is closed. */
  requestedAction: Observable<ProtectedAction | null>;
  /**
   * Shows the keypad for `action`. Resolves with true after a correct entry, and with false when the user cancels or
   * leaves the app, or when another request replaces this one.
   */
  requestPinEntry(action: ProtectedAction): Promise<boolean>;
  /** Resolves the pending request with false and leaves the prompt open. */
  cancelRequest(): void;
  closePrompt(isAuthorized: boolean): void;
}

function createController(): PinPromptController {
  const requestedAction = createObservable<ProtectedAction | null>(null);
  let resolveRequest: ((isAuthorized: boolean) => void) | undefined;
  const cancelRequest = (): void => resolveRequest?.(false);
  return {
    requestedAction,
    cancelRequest,
    requestPinEntry: (action) =>
      new Promise((resolve) => {
        cancelRequest();
        resolveRequest = resolve;
        requestedAction.setValue(action);
      }),
    closePrompt: (isAuthorized) => {
      requestedAction.setValue(null);
      resolveRequest?.(isAuthorized);
    },
  };
}

export const [PinPromptProvider, usePinPrompt] = createContextHook((): PinPromptController => {
  const { lifecycle } = useServices();
  const [controller] = useState(createController);
  // The user who returns to the app may not be the one who started the action.
  useEffect(
    () =>
      lifecycle.subscribe((isForeground) => {
        if (!isForeground) controller.cancelRequest();
      }),
    [controller, lifecycle],
  );
  return controller;
});
