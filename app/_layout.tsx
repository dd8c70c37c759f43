import type { ReactElement } from 'react';

import { AppTasks } from '@/components/app/AppTasks';
import { RootStack } from '@/components/navigation/RootStack';
import { PinPrompt } from '@/components/pin/PinPrompt';
import { Snackbar } from '@/components/ui/Snackbar';

export default function RootLayout(): ReactElement {
  return (
    <>
      <RootStack />
      <AppTasks />
      <PinPrompt />
      <Snackbar />
    </>
  );
}
