import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { ActionMenu } from '@/components/ui/ActionMenu';
import { Group } from '@/components/ui/Group';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { SwipeRow } from '@/components/ui/SwipeRow';
import { SPACING } from '@/constants/layout';
import { useTranslation } from '@/hooks/preferences-provider';
import { createStylesHook } from '@/hooks/theme-provider';
import type { MarkDay } from '@/hooks/worship-store';
import { markPractice } from '@/services/worship/worship-day-service';
import type { Practice, WorshipDay } from '@/services/worship/worship-records';

import { CheckCircle } from './CheckCircle';

interface PracticeListProps {
  practices: Practice[];
  day: WorshipDay;
  markDay: MarkDay;
  onEdit: (practice: Practice) => void;
  onDelete: (practice: Practice) => void;
}

export function PracticeList({ practices, day, markDay, onEdit, onDelete }: PracticeListProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const [menuPractice, setMenuPractice] = useState<Practice | null>(null);

  function renderRow(practice: Practice): ReactElement {
    const isDone = day.practiceIds.includes(practice.id);
    return (
      <SwipeRow key={practice.id} onDelete={() => onDelete(practice)}>
        <View style={styles.row}>
          <Row
            role="checkbox"
            aria-checked={isDone}
            title={practice.title}
            leading={<CheckCircle isChecked={isDone} size={28} />}
            trailing={null}
            onPress={() => markDay((currentDay) => markPractice(currentDay, practice.id, !isDone))}
            style={styles.checkbox}
          />
          <IconButton
            icon="more-vertical"
            label={t('worship.practices.options', { title: practice.title })}
            onPress={() => setMenuPractice(practice)}
          />
        </View>
      </SwipeRow>
    );
  }

  return (
    <>
      <Group title={t('worship.practices.title')}>
        {practices.length > 0 ? (
          practices.map(renderRow)
        ) : (
          <Row icon="calendar" title={t('worship.practices.noneOnDate')} />
        )}
      </Group>
      {menuPractice && (
        <ActionMenu
          title={menuPractice.title}
          actions={[
            { title: t('common.edit'), icon: 'edit-2', onPress: () => onEdit(menuPractice) },
            { title: t('common.delete'), icon: 'trash-2', isDestructive: true, onPress: () => onDelete(menuPractice) },
          ]}
          onDismiss={() => setMenuPractice(null)}
        />
      )}
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingEnd: SPACING.xs,
    backgroundColor: colors.surfaceContainerLow,
  },
  checkbox: { flex: 1, minHeight: 56, paddingEnd: 0 },
}));
