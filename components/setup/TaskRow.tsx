import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Row, type RowProps } from '@/components/ui/Row';
import { MINIMUM_TARGET_SIZE, SPACING } from '@/constants/layout';
import { useTranslation } from '@/hooks/preferences-provider';

interface TaskRowProps extends Pick<RowProps, 'icon' | 'title' | 'description'> {
  /** Undefined while it is not known. */
  isDone: boolean | undefined;
  actionLabel: string;
  onPress: () => void;
}

/** An optional task of the wizard: a button until it is done, then a tick. */
export function TaskRow({ isDone, actionLabel, onPress, ...rowProps }: TaskRowProps): ReactElement {
  const { t } = useTranslation();
  const button = (
    <Button
      variant="tonal"
      label={actionLabel}
      aria-label={`${actionLabel}: ${rowProps.title}`}
      onPress={onPress}
      style={styles.button}
    />
  );
  const tick = (
    <View accessible role="img" aria-label={`${t('common.done')}: ${rowProps.title}`} style={styles.tick}>
      <Icon name="check-circle" color="success" />
    </View>
  );
  return (
    <Row
      {...rowProps}
      hasWideTrailing={isDone === false}
      trailing={isDone === undefined ? null : isDone ? tick : button}
    />
  );
}

const styles = StyleSheet.create({
  button: { paddingHorizontal: SPACING.lg },
  tick: { minHeight: MINIMUM_TARGET_SIZE, justifyContent: 'center' },
});
