import type { ReactElement } from 'react';
import { Button, Image, StyleSheet, Text, View } from 'react-native';

import type { FakePhone } from '@/dev/fakes/fake-phone';
import type { Foreground } from '@/dev/fakes/guard/screen-guard';

interface OtherScreenProps {
  phone: FakePhone;
  foreground: Foreground;
}

/** Stands in for the launcher, another app, a dark screen or the native overlay window. */
export function OtherScreen({ phone, foreground }: OtherScreenProps): ReactElement {
  const { screenGuard } = phone;
  const labels = screenGuard.getPolicy()?.labels;
  return (
    <View style={styles.screen}>
      {foreground.type === 'screenOff' && <Text style={styles.title}>The screen is off</Text>}
      {foreground.type === 'launcher' && <Text style={styles.title}>Home screen</Text>}
      {foreground.type === 'app' && (
        <>
          {foreground.app.iconUri && <Image source={{ uri: foreground.app.iconUri }} style={styles.icon} />}
          <Text style={styles.title}>Using {foreground.app.label}</Text>
        </>
      )}
      {foreground.type === 'overlay' && labels ? (
        <>
          <Text style={styles.title}>{labels.overlayTitles[foreground.request.type]}</Text>
          <Button title={labels.overlayButton} onPress={screenGuard.openRequest} />
        </>
      ) : (
        <Button title="Open Jeda" onPress={screenGuard.openJeda} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 20, backgroundColor: '#202124' },
  icon: { width: 72, height: 72 },
  title: { color: '#FFFFFF', fontSize: 22 },
});
