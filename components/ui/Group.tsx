import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { RADII, SPACING } from '@/constants/layout';
import { createStylesHook } from '@/hooks/theme-provider';

import { Text } from './Text';

export function SectionLabel({ children }: { children: string }): ReactElement {
  return (
    <Text variant="sectionLabel" role="heading" style={useStyles().label}>
      {children}
    </Text>
  );
}

export function Divider(): ReactElement {
  return <View style={useStyles().divider} />;
}

/** A tonal container that separates its rows with inset dividers. */
export function Group({ title, children }: { title?: string; children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.section}>
      {title && <SectionLabel>{title}</SectionLabel>}
      <View style={styles.group}>
        {Children.toArray(children)
          .filter(isValidElement)
          .map((row, rowIndex) => (
            <Fragment key={row.key}>
              {rowIndex > 0 && <Divider />}
              {row}
            </Fragment>
          ))}
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  section: { gap: SPACING.sm },
  label: { marginTop: SPACING.xs, paddingHorizontal: SPACING.xs },
  group: { backgroundColor: colors.surfaceContainerLow, borderRadius: RADII.group, overflow: 'hidden' },
  divider: { height: 1, marginHorizontal: SPACING.lg, backgroundColor: colors.divider },
}));
