import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useIsFontLarge } from '@/components/ui/font-scale';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { RADII, SPACING } from '@/constants/layout';
import { PRAYER_ICONS } from '@/constants/prayer-icons';
import { useUpdatePrayerSettings } from '@/hooks/prayer-store';
import { useTranslation } from '@/hooks/preferences-provider';
import { createStylesHook } from '@/hooks/theme-provider';
import type { Prayer } from '@/types/prayer';

const TEXT_COLORS = { past: 'onSurfaceVariant', next: 'onPrimaryContainer', later: 'onSurface' } as const;

interface PrayerRowProps {
  prayer: Prayer;
  time: string;
  notes: string[];
  status: keyof typeof TEXT_COLORS;
  isAdhanOn: boolean;
}

export function PrayerRow({ prayer, time, notes, status, isAdhanOn }: PrayerRowProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const updateSettings = useUpdatePrayerSettings();
  const name = t(`common.prayers.${prayer}`);
  const color = TEXT_COLORS[status];
  const isFontLarge = useIsFontLarge();
  const timeText = (
    <Text variant="pageTitle" color={color} style={[styles.time, status === 'next' && styles.nextTime]}>
      {time}
    </Text>
  );
  return (
    <View style={[styles.row, status === 'next' && styles.nextRow]}>
      <View accessible role="group" aria-label={[name, time, ...notes].join(', ')} style={styles.summary}>
        <Icon name={PRAYER_ICONS[prayer]} color={color} />
        <View style={styles.texts}>
          <Text variant="cardTitle" color={color} style={status !== 'next' && styles.regularName}>
            {name}
          </Text>
          {isFontLarge && timeText}
          {notes.map((note) => (
            <Text key={note} variant="secondary" color={status === 'next' ? color : undefined}>
              {note}
            </Text>
          ))}
        </View>
        {!isFontLarge && timeText}
      </View>
      <IconButton
        role="switch"
        aria-checked={isAdhanOn}
        icon={isAdhanOn ? 'bell' : 'bell-off'}
        color={isAdhanOn ? 'primary' : 'onSurfaceVariant'}
        label={t('prayer.adhan.toggle', { prayer: name })}
        onPress={() => updateSettings.mutate({ isAdhanOn: { [prayer]: !isAdhanOn } })}
      />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: {
    minHeight: 58,
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: SPACING.md,
    borderRadius: RADII.card,
  },
  nextRow: { backgroundColor: colors.primaryContainer },
  summary: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.sm },
  texts: { flex: 1 },
  regularName: { fontWeight: '500' },
  time: { fontSize: 20, fontVariant: ['tabular-nums'] },
  nextTime: { fontWeight: '700' },
}));
