import createContextHook from '@nkzw/create-context-hook';
import { useEffect, useState } from 'react';

import { createObservable, type Observable } from '@/utils/observable';

import { useServices } from './services-provider';

interface PinPromptController {
  isOpen: Observable<boolean>;
  /** Shows the keypad. Resolves with true after a correct entry, and false when the user cancels or leaves the app. */
  requestPinEntry(): Promise<boolean>;
  /** Settles every pending request and leaves the prompt open. */
  settleRequests(isAuthorized: boolean): void;
  /** Closes the keypad and settles every pending request. */
  closePrompt(isAuthorized: boolean): void;
}

function createController(): PinPromptController {
  const isOpen = createObservable(false);
  const resolvers: ((isAuthorized: boolean) => void)[] = [];
  const settleRequests = (isAuthorized: boolean): void =>
    resolvers.splice(0).forEach((resolve) => resolve(isAuthorized));
  return {
    isOpen,
    settleRequests,
    requestPinEntry: () =>
      new Promise((resolve) => {
        resolvers.push(resolve);
        isOpen.setValue(true);
      }),
    closePrompt: (isAuthorized) => {
      isOpen.setValue(false);
      settleRequests(isAuthorized);
    },
  };
}

export const [PinPromptProvider, usePinPrompt] = createContextHook((): PinPromptController => {
  const { lifecycle } = useServices();
  const [controller] = useState(createController);
  // The keypad does not name the action, so a parent who finds it open must not approve what a child started.
  useEffect(
    () =>
      lifecycle.subscribe((isForeground) => {
        if (!isForeground) controller.settleRequests(false);
      }),
    [controller, lifecycle],
  );
  return controller;
});
