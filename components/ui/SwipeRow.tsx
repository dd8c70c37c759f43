import { useRef, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import ReanimatedSwipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { createStylesHook } from '@/hooks/theme-provider';

import { Icon } from './Icon';

interface SwipeRowProps {
  /** Also offer this through a button or menu in the row: TalkBack users cannot swipe it. */
  onDelete: () => void;
  /** Must be opaque, because it covers the delete background. */
  children: ReactNode;
}

/** A row that is deleted by swiping it towards the start edge. */
export function SwipeRow({ onDelete, children }: SwipeRowProps): ReactElement {
  const styles = useStyles();
  const swipeable = useRef<SwipeableMethods>(null);
  return (
    <ReanimatedSwipeable
      ref={swipeable}
      rightThreshold={96}
      renderRightActions={() => (
        <View style={styles.background}>
          <Icon name="trash-2" color="onErrorContainer" />
        </View>
      )}
      onSwipeableOpen={() => {
        swipeable.current?.close();
        onDelete();
      }}
    >
      {children}
    </ReanimatedSwipeable>
  );
}

const useStyles = createStylesHook((colors) => ({
  background: {
    flex: 1,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingEnd: 24,
    backgroundColor: colors.errorContainer,
  },
}));
