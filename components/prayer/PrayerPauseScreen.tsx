import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { GuardScreenLayout } from '@/components/reminder/GuardScreenLayout';
import { ArabicText } from '@/components/ui/ArabicText';
import { Button } from '@/components/ui/Button';
import { useIsFontLarge } from '@/components/ui/font-scale';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { DUSK_COLORS } from '@/constants/colors';
import { PRAYER_ICONS } from '@/constants/prayer-icons';
import { usePrayerTimeFormatter } from '@/hooks/prayer-store';
import { useTranslation } from '@/hooks/preferences-provider';
import { useServiceMutation } from '@/hooks/service-mutation';
import { useWorshipDay } from '@/hooks/worship-store';
import { leavePause } from '@/services/prayer/pause-ending';
import type { GuardRequest } from '@/types/guard';
import type { Prayer } from '@/types/prayer';
import { createStarPath } from '@/utils/star-path';

/** The end of 20:14. */
const VERSE_EXCERPT = 'وَأَقِمِ ٱلصَّلَوٰةَ لِذِكْرِىٓ';
const EMBLEM_RADIUS = 80;

function PrayerEmblem({ prayer }: { prayer: Prayer }): ReactElement {
  return (
    <View aria-hidden style={styles.emblem}>
      <Svg
        width={2 * EMBLEM_RADIUS}
        height={2 * EMBLEM_RADIUS}
        stroke={DUSK_COLORS.amber}
        fill={DUSK_COLORS.amber}
        style={StyleSheet.absoluteFill}
      >
        <Path
          d={createStarPath(EMBLEM_RADIUS, EMBLEM_RADIUS, EMBLEM_RADIUS - 2)}
          fillOpacity={0.04}
          strokeOpacity={0.3}
        />
        <Path
          d={createStarPath(EMBLEM_RADIUS, EMBLEM_RADIUS, EMBLEM_RADIUS - 16)}
          fillOpacity={0.1}
          strokeWidth={1.5}
        />
      </Svg>
      <Icon name={PRAYER_ICONS[prayer]} size={48} tint={DUSK_COLORS.amber} />
    </View>
  );
}

export function PrayerPauseScreen({
  request,
}: {
  request: Extract<GuardRequest, { type: 'prayerPause' }>;
}): ReactElement {
  const { t } = useTranslation();
  const isFontLarge = useIsFontLarge();
  const formatPrayerTime = usePrayerTimeFormatter();
  const isExcused = useWorshipDay(request.date).data?.isExcused;
  const closeApp = useServiceMutation(({ screenGuard }) => screenGuard.finishRequest(request.id, 'close'));
  const resumeApp = useServiceMutation(async (services) => {
    await leavePause(services, request);
    await services.screenGuard.finishRequest(request.id, 'continue');
  });

  return (
    <GuardScreenLayout
      label={t('prayer.pause.title')}
      title={t('prayer.timeFor', { prayer: t(`common.prayers.${request.prayer}`) })}
      footer={
        <>
          <Text variant="secondary" align="center">
            {t('prayer.pause.endsAt', { time: formatPrayerTime(request.endsAt) })}
          </Text>
          <Button label={t('prayer.pause.closeApp')} onPress={() => closeApp.mutate()} />
          <Button
            variant="outlined"
            icon="check"
            label={t(isExcused ? 'prayer.pause.excused' : 'prayer.pause.prayed')}
            isBusy={resumeApp.isPending}
            onPress={() => resumeApp.mutate()}
          />
        </>
      }
    >
      {!isFontLarge && <PrayerEmblem prayer={request.prayer} />}
      <View>
        <ArabicText size={32} align="center">
          {VERSE_EXCERPT}
        </ArabicText>
        <Text align="center">{t('prayer.pause.verseTranslation')}</Text>
        <Text variant="secondary" align="center">
          {t('prayer.pause.verseReference')}
        </Text>
      </View>
    </GuardScreenLayout>
  );
}

const styles = StyleSheet.create({
  emblem: { width: 2 * EMBLEM_RADIUS, height: 2 * EMBLEM_RADIUS, alignItems: 'center', justifyContent: 'center' },
});
