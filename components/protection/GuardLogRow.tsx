import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useIsFontLarge } from '@/components/ui/font-scale';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { RADII, SPACING } from '@/constants/layout';
import { useTranslation } from '@/hooks/preferences-provider';
import { useServices } from '@/hooks/services-provider';
import { createStylesHook } from '@/hooks/theme-provider';
import { formatDate, formatDuration, formatLimit, formatTime } from '@/services/localization/formatting';
import type { Translator } from '@/services/localization/translator';
import type { GuardLogEntry } from '@/services/protection/protection-records';
import { DAY_MS, MINUTE_MS, toLocalDate } from '@/utils/local-date';

const ENTRY_ICONS: Record<GuardLogEntry['type'], IconName> = {
  notRunning: 'shield-off',
  permissionRevoked: 'toggle-left',
  clockChanged: 'clock',
  uninstallGuardDisabled: 'anchor',
  pinLockout: 'lock',
  pinReset: 'key',
  protectionDisabled: 'shield-off',
  limitRaised: 'trending-up',
  settingRestored: 'rotate-ccw',
  settingLost: 'alert-triangle',
};

function formatShift(shiftMs: number, t: Translator): string {
  const distanceMs = Math.abs(shiftMs);
  const duration =
    distanceMs < DAY_MS
      ? formatDuration(Math.round(distanceMs / MINUTE_MS), t)
      : t('protection.log.days', { count: Math.round(distanceMs / DAY_MS) });
  return t(shiftMs > 0 ? 'protection.log.clockForward' : 'protection.log.clockBack', { duration });
}

export function GuardLogRow({ entry }: { entry: GuardLogEntry }): ReactElement {
  const styles = useStyles();
  const { clock } = useServices();
  const { t, language } = useTranslation();
  const isFontLarge = useIsFontLarge();
  const timeZone = clock.getTimeZone();
  const formatInstant = (epochMs: number): { date: string; time: string } => ({
    date: formatDate(toLocalDate(epochMs, timeZone), language, 'short'),
    time: formatTime(epochMs, timeZone, clock.uses24HourFormat()),
  });

  const getTexts = (): { title: string; description?: string } => {
    const {
      type,
      feature = 'protection',
      startedAt = entry.at,
      permission,
      shiftMs = 0,
      category,
      dailyMinutes,
    } = entry;
    switch (type) {
      case 'notRunning':
        return {
          title: t(`protection.log.notRunning.${feature}`),
          description: t('protection.log.since', formatInstant(startedAt)),
        };
      case 'permissionRevoked':
        return {
          title: t('protection.log.permissionRevoked'),
          description: permission && t(`common.permissions.${permission}.title`),
        };
      case 'clockChanged':
        return { title: t('protection.log.clockChanged'), description: formatShift(shiftMs, t) };
      case 'limitRaised': {
        const limit = dailyMinutes ? formatLimit(dailyMinutes, t) : t('common.off');
        return {
          title: t(dailyMinutes ? 'protection.log.limitRaised' : 'protection.log.limitDisabled'),
          description: category && `${t(`common.categories.${category}`)}: ${limit}`,
        };
      }
      default:
        return { title: t(`protection.log.${type}.title`), description: t(`protection.log.${type}.description`) };
    }
  };

  const { date, time } = formatInstant(entry.at);
  return (
    <Row
      accessible
      hasWideTrailing
      {...getTexts()}
      style={styles.row}
      leading={
        <View style={[styles.badge, !entry.isReviewed && styles.newBadge]}>
          <Icon
            name={ENTRY_ICONS[entry.type]}
            size={18}
            color={entry.isReviewed ? 'onSurfaceVariant' : 'onWarningContainer'}
          />
        </View>
      }
      trailing={
        <Text variant="caption" align="right">
          {[date, time].join(isFontLarge ? ', ' : '\n')}
        </Text>
      }
    />
  );
}

const useStyles = createStylesHook((colors) => ({
  row: {
    marginBottom: SPACING.sm,
    paddingVertical: SPACING.md,
    borderRadius: RADII.group,
    backgroundColor: colors.surfaceContainerLow,
  },
  badge: { padding: 10, borderRadius: 20, backgroundColor: colors.surfaceContainerHighest },
  newBadge: { backgroundColor: colors.warningContainer },
}));
