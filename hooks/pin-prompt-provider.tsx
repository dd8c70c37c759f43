import createContextHook from '@nkzw/create-context-hook';
import { useState } from 'react';

import { createObservable, type Observable } from '@/utils/observable';

interface PinPromptController {
  isOpen: Observable<boolean>;
  /** Shows the keypad. Resolves with true after a correct entry, and false when the user cancels. */
  requestPinEntry(): Promise<boolean>;
  /** Closes the keypad and settles every request that was made while it was open. */
  closePrompt(isAuthorized: boolean): void;
}

function createController(): PinPromptController {
  const isOpen = createObservable(false);
  const resolvers: ((isAuthorized: boolean) => void)[] = [];
  return {
    isOpen,
    requestPinEntry: () =>
      new Promise((resolve) => {
        resolvers.push(resolve);
        isOpen.setValue(true);
      }),
    closePrompt: (isAuthorized) => {
      isOpen.setValue(false);
      for (const resolve of resolvers.splice(0)) resolve(isAuthorized);
    },
  };
}

export const [PinPromptProvider, usePinPrompt] = createContextHook(
  (): PinPromptController => useState(createController)[0],
);
