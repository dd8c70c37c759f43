import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/layout';

import { IconButton } from './IconButton';

const FAB_SIZE = 64;

/** The bottom padding that keeps scrolling content clear of the button. */
export const FAB_CLEARANCE = FAB_SIZE + 2 * SPACING.cardGutter;

/** The floating action button, centred at the bottom of its parent. */
export function Fab(props: Pick<ComponentProps<typeof IconButton>, 'icon' | 'label' | 'onPress'>): ReactElement {
  return <IconButton variant="filled" size={FAB_SIZE} style={styles.fab} {...props} />;
}

const styles = StyleSheet.create({
  fab: {
    position: 'absolute',
    bottom: SPACING.cardGutter,
    alignSelf: 'center',
    borderRadius: FAB_SIZE / 2,
    boxShadow: '0 3px 8px rgba(0, 0, 0, 0.28)',
  },
});
