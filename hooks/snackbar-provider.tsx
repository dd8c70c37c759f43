import createContextHook from '@nkzw/create-context-hook';
import { useState } from 'react';

import { createObservable, type Observable } from '@/utils/observable';

export interface SnackbarContent {
  message: string;
  action?: { label: string; onPress: () => void };
}

interface SnackbarController {
  content: Observable<SnackbarContent | null>;
  showSnackbar(content: SnackbarContent): void;
}

export const [SnackbarProvider, useSnackbar] = createContextHook((): SnackbarController => {
  const [controller] = useState(() => {
    const content = createObservable<SnackbarContent | null>(null);
    return { content, showSnackbar: content.setValue };
  });
  return controller;
});
