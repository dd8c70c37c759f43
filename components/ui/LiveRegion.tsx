import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

/** TalkBack announces changes to its content. Without `collapsable={false}`, React Native would flatten the view away. */
export function LiveRegion(props: ViewProps): ReactElement {
  return <View aria-live="polite" collapsable={false} {...props} />;
}
