import { clamp } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { LocationGate } from '@/components/prayer/LocationGate';
import { Banner } from '@/components/ui/Banner';
import { QueryView } from '@/components/ui/QueryView';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/layout';
import { useTranslation } from '@/hooks/preferences-provider';
import { type QiblaReadings, useHasCompass, useQiblaField, useQiblaReadings } from '@/hooks/qibla-store';
import { getLocationName } from '@/services/prayer/location-service';
import type { PrayerLocation } from '@/services/prayer/prayer-records';
import { calculateKaabaDistanceKm, calculateQiblaBearing } from '@/services/qibla/qibla-bearing';

import { QiblaDial } from './QiblaDial';

/** A stored location can be 10 km from the phone, which near Mecca changes the bearing entirely. */
const NEAR_KAABA_KM = 25;
const MAXIMUM_DIAL_SIZE = 360;
const MINIMUM_DIAL_SIZE = 200;
/** The header, both tab bars, the texts and the calibration hint. */
const SURROUNDING_HEIGHT = 420;

function TurnInstruction({ readings }: { readings: QiblaReadings }): ReactElement {
  const { t } = useTranslation();
  const turnDegrees = useQiblaField(readings, 'turnDegrees');
  const isAligned = useQiblaField(readings, 'isAligned');
  const turnText =
    turnDegrees === undefined
      ? t('qibla.waiting')
      : t(turnDegrees < 0 ? 'qibla.turnLeft' : 'qibla.turnRight', { degrees: Math.abs(turnDegrees) });
  return (
    <Text
      variant="numeral"
      align="center"
      color={isAligned ? 'success' : 'onSurface'}
      aria-live={isAligned ? 'polite' : 'off'}
      numberOfLines={1}
      adjustsFontSizeToFit
      style={styles.instruction}
    >
      {isAligned ? t('qibla.aligned') : turnText}
    </Text>
  );
}

function CalibrationHint({ readings }: { readings: QiblaReadings }): ReactElement | null {
  const { t } = useTranslation();
  if (!useQiblaField(readings, 'isAccuracyLow')) return null;
  return (
    <Banner
      tone="warning"
      icon="rotate-cw"
      title={t('qibla.lowAccuracy.title')}
      description={t('qibla.lowAccuracy.description')}
    />
  );
}

function QiblaCompass({ location, hasCompass }: { location: PrayerLocation; hasCompass: boolean }): ReactElement {
  const { t, language } = useTranslation();
  const { width, height } = useWindowDimensions();
  const readings = useQiblaReadings(location, hasCompass);
  const bearing = calculateQiblaBearing(location);
  const distanceKm = calculateKaabaDistanceKm(location);
  const dialSize = clamp(
    Math.min(width - 2 * SPACING.cardGutter, height - SURROUNDING_HEIGHT),
    MINIMUM_DIAL_SIZE,
    MAXIMUM_DIAL_SIZE,
  );

  return (
    <ScrollContent>
      <View style={styles.compass}>
        <View style={styles.heading}>
          {hasCompass && <TurnInstruction readings={readings} />}
          <Text
            variant={hasCompass ? 'body' : 'pageTitle'}
            color={hasCompass ? 'onSurfaceVariant' : 'onSurface'}
            align="center"
          >
            {t('qibla.bearing', { degrees: Math.round(bearing) % 360 })}
          </Text>
        </View>
        <QiblaDial bearing={bearing} readings={readings} size={dialSize} />
        <Text variant="secondary" align="center" maxFontSizeMultiplier={1.4}>
          {t('qibla.distance', {
            location: getLocationName(location),
            distance: Math.round(distanceKm).toLocaleString(language),
          })}
        </Text>
      </View>
      <View style={styles.notes}>
        <CalibrationHint readings={readings} />
        {!hasCompass && (
          <Banner
            tone="neutral"
            icon="compass"
            title={t('qibla.noCompass.title')}
            description={t('qibla.noCompass.description')}
          />
        )}
        {distanceKm < NEAR_KAABA_KM && (
          <Banner
            tone="primary"
            icon="kaaba"
            title={t('qibla.nearKaaba.title')}
            description={t('qibla.nearKaaba.description')}
          />
        )}
      </View>
    </ScrollContent>
  );
}

export function QiblaScreen(): ReactElement {
  const compassQuery = useHasCompass();
  return (
    <LocationGate>
      {({ location }) => (
        <QueryView query={compassQuery}>
          {(hasCompass) => <QiblaCompass location={location} hasCompass={hasCompass} />}
        </QueryView>
      )}
    </LocationGate>
  );
}

const styles = StyleSheet.create({
  compass: { flexGrow: 1, justifyContent: 'center', gap: SPACING.md },
  heading: { gap: 2 },
  instruction: { fontSize: 32, lineHeight: 40 },
  // The height is reserved so that the dial stays still when the calibration hint comes and goes.
  notes: { minHeight: 84, gap: SPACING.md },
});
