import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { DuskSurface } from '@/components/ui/DuskSurface';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { DUSK_COLORS } from '@/constants/colors';
import { MINIMUM_TARGET_SIZE, RADII, SPACING } from '@/constants/layout';
import { useNowMs } from '@/hooks/clock-store';
import { useHijriDateText, usePrayerClock, usePrayerTimeFormatter } from '@/hooks/prayer-store';
import { useTranslation } from '@/hooks/preferences-provider';
import { formatDuration } from '@/services/localization/formatting';
import { getLocationName } from '@/services/prayer/location-service';
import { calculatePrayerDay } from '@/services/prayer/prayer-times';
import { getSkyPosition } from '@/services/prayer/sky-position';
import { formatCountdown, removeDayPeriod } from '@/services/prayer/time-format';
import { type Prayer, type PrayerDay, PRAYERS } from '@/types/prayer';
import { MINUTE_MS, SECOND_MS } from '@/utils/local-date';

import { AdhanPlayingBanner } from './AdhanBanners';
import { type LocatedSettings, LocationGate, openLocationPage } from './LocationGate';
import { ARC_HEIGHT, SunArc } from './SunArc';

const MAXIMUM_ARC_WIDTH = 340;
/** The card has a fixed drawing behind its text. The Times tab shows the same times at any font size. */
const MAXIMUM_FONT_SCALE = 1.15;

/** The only part of the card that renders every second. */
function Countdown({ targetMs }: { targetMs: number }): ReactElement {
  const nowMs = useNowMs(SECOND_MS);
  return (
    <Text variant="display" style={[styles.onDusk, styles.countdown]}>
      {formatCountdown(targetMs - nowMs)}
    </Text>
  );
}

function PrayerStrip({ day, nextPrayer }: { day: PrayerDay; nextPrayer: Prayer }): ReactElement {
  const { t } = useTranslation();
  const formatPrayerTime = usePrayerTimeFormatter();
  return (
    <View style={styles.strip}>
      {PRAYERS.map((prayer) => {
        const textStyle = prayer === nextPrayer ? styles.onHighlight : styles.onDusk;
        return (
          <View key={prayer} style={[styles.stripItem, prayer === nextPrayer && styles.highlight]}>
            <Text variant="caption" numberOfLines={1} maxFontSizeMultiplier={MAXIMUM_FONT_SCALE} style={textStyle}>
              {t(`common.prayers.${prayer}`)}
            </Text>
            <Text variant="label" numberOfLines={1} maxFontSizeMultiplier={MAXIMUM_FONT_SCALE} style={textStyle}>
              {removeDayPeriod(formatPrayerTime(day[prayer]))}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

function NextPrayerCard({ location, calculation }: LocatedSettings): ReactElement {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const { nowMs, today, nextPrayer, zoneLabel } = usePrayerClock(calculation);
  const day = calculatePrayerDay(calculation, nextPrayer.date);
  const hijriDateText = useHijriDateText(today);
  const locationName = getLocationName(location);
  const countdownTitle = t('prayer.countdownTo', { prayer: t(`common.prayers.${nextPrayer.prayer}`) });
  const arcWidth = Math.min(MAXIMUM_ARC_WIDTH, width - 2 * (SPACING.cardGutter + SPACING.lg));

  return (
    <DuskSurface>
      <View style={styles.header}>
        <Touchable
          aria-label={t('prayer.location.change', { location: locationName })}
          onPress={openLocationPage}
          style={styles.location}
        >
          <Icon name="map-pin" size={14} tint={DUSK_COLORS.onDusk} />
          <Text
            variant="secondary"
            numberOfLines={2}
            maxFontSizeMultiplier={MAXIMUM_FONT_SCALE}
            style={[styles.onDusk, styles.shrinking]}
          >
            {[locationName, zoneLabel].filter(Boolean).join(' · ')}
          </Text>
        </Touchable>
        <Text variant="secondary" maxFontSizeMultiplier={MAXIMUM_FONT_SCALE} style={styles.onDusk}>
          {hijriDateText}
        </Text>
      </View>
      <Touchable
        aria-label={`${countdownTitle} ${formatDuration((nextPrayer.atMs - nowMs) / MINUTE_MS, t)}`}
        onPress={() => router.navigate('/prayer')}
      >
        <View style={styles.sky}>
          <SunArc position={getSkyPosition(day, nowMs)} width={arcWidth} />
          <View style={styles.countdownBlock}>
            <Text variant="row" maxFontSizeMultiplier={MAXIMUM_FONT_SCALE} style={styles.onDusk}>
              {countdownTitle}
            </Text>
            <Countdown targetMs={nextPrayer.atMs} />
          </View>
        </View>
        {day.isEstimated && (
          <Text
            variant="caption"
            align="center"
            maxFontSizeMultiplier={MAXIMUM_FONT_SCALE}
            style={[styles.onDusk, styles.estimate]}
          >
            {t('prayer.estimated.title')}
          </Text>
        )}
        <PrayerStrip day={day} nextPrayer={nextPrayer.prayer} />
      </Touchable>
    </DuskSurface>
  );
}

function MissingLocationCard(): ReactElement {
  const { t } = useTranslation();
  return (
    <DuskSurface style={styles.prompt}>
      <Icon name="sunrise" size={36} tint={DUSK_COLORS.amber} />
      <Text variant="pageTitle" role="heading" align="center" style={styles.onDusk}>
        {t('prayer.location.missingTitle')}
      </Text>
      <Text variant="secondary" align="center" style={styles.onDusk}>
        {t('prayer.location.missingDescription')}
      </Text>
      <Button
        icon="map-pin"
        label={t('prayer.location.choose')}
        onPress={openLocationPage}
        style={styles.promptButton}
      />
    </DuskSurface>
  );
}

export function PrayerHeroCard(): ReactElement {
  return (
    <>
      <AdhanPlayingBanner />
      <LocationGate fallback={<MissingLocationCard />}>
        {(locatedSettings) => <NextPrayerCard {...locatedSettings} />}
      </LocationGate>
    </>
  );
}

const styles = StyleSheet.create({
  onDusk: { color: DUSK_COLORS.onDusk },
  onHighlight: { color: DUSK_COLORS.top },
  shrinking: { flexShrink: 1 },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingHorizontal: SPACING.cardGutter },
  location: { flex: 1, minHeight: MINIMUM_TARGET_SIZE, flexDirection: 'row', alignItems: 'center', gap: 6 },
  sky: { height: ARC_HEIGHT, alignItems: 'center', marginTop: -SPACING.sm },
  countdownBlock: { position: 'absolute', bottom: SPACING.sm, alignItems: 'center' },
  countdown: { fontSize: 44, lineHeight: 52 },
  estimate: { marginBottom: SPACING.sm },
  // The tint keeps white text above 4.5:1 on the lightest part of the gradient.
  strip: {
    flexDirection: 'row',
    margin: SPACING.sm,
    marginTop: 0,
    padding: SPACING.xs,
    borderRadius: RADII.pill - SPACING.sm,
    backgroundColor: `${DUSK_COLORS.top}47`,
  },
  stripItem: { flex: 1, alignItems: 'center', paddingVertical: 7, borderRadius: RADII.group },
  highlight: { backgroundColor: DUSK_COLORS.onDusk },
  prompt: { alignItems: 'center', gap: SPACING.sm, padding: SPACING.headerGutter },
  promptButton: { marginTop: SPACING.sm },
});
