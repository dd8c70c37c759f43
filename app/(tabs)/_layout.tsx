import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';

import { DestinationBar } from '@/components/navigation/DestinationBar';
import { MiniPlayer } from '@/components/quran/MiniPlayer';

export default function DestinationsLayout(): ReactElement {
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      tabBar={(props) => (
        <>
          <MiniPlayer />
          <DestinationBar {...props} />
        </>
      )}
    >
      <Tabs.Screen name="index" />
    </Tabs>
  );
}
