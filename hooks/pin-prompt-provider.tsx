import createContextHook from '@nkzw/create-context-hook';
import { useState } from 'react';

import { createObservable, type Observable } from '@/utils/observable';

interface PinPromptController {
  /** The function that settles the open prompt, or null when none is open. */
  pendingRequest: Observable<((isAuthorized: boolean) => void) | null>;
  /** Shows the keypad. Resolves with true after a correct entry, and false when the user cancels. */
  requestPinEntry(): Promise<boolean>;
}

export const [PinPromptProvider, usePinPrompt] = createContextHook((): PinPromptController => {
  const [controller] = useState((): PinPromptController => {
    const pendingRequest: PinPromptController['pendingRequest'] = createObservable(null as never);
    return { pendingRequest, requestPinEntry: () => new Promise((resolve) => pendingRequest.setValue(resolve)) };
  });
  return controller;
});
