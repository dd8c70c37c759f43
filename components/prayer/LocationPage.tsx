import { type ReactElement, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useDebounce } from 'use-debounce';

import { Banner } from '@/components/ui/Banner';
import { EmptyState } from '@/components/ui/EmptyState';
import { Group } from '@/components/ui/Group';
import { Icon } from '@/components/ui/Icon';
import { goBack, Page } from '@/components/ui/Page';
import { QueryView } from '@/components/ui/QueryView';
import { Row } from '@/components/ui/Row';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { SearchField } from '@/components/ui/SearchField';
import { SPACING } from '@/constants/layout';
import { PERMISSIONS_KEY } from '@/hooks/permissions-store';
import { useCitySearch, usePrayerSettings, useUpdatePrayerSettings } from '@/hooks/prayer-store';
import { useTranslation } from '@/hooks/preferences-provider';
import { useServiceMutation } from '@/hooks/service-mutation';
import { useTheme } from '@/hooks/theme-provider';
import { MAXIMUM_CITY_QUERY_LENGTH } from '@/services/prayer/city-search';
import {
  describeCoordinates,
  getLocationName,
  locatePhone,
  toManualLocation,
} from '@/services/prayer/location-service';
import type { PrayerLocation } from '@/services/prayer/prayer-records';
import type { Coordinates } from '@/types/location';

import { CoordinatesDialog } from './CoordinatesDialog';

const SEARCH_DELAY_MS = 150;

interface LocationChoiceProps {
  onSelect: (location: PrayerLocation) => void;
  onEnterCoordinates: () => void;
}

function CityResults({ query, onSelect, onEnterCoordinates }: LocationChoiceProps & { query: string }): ReactElement {
  const { t, language } = useTranslation();
  return (
    <QueryView query={useCitySearch(query)}>
      {(cities) =>
        cities.length === 0 ? (
          <EmptyState
            icon="search"
            title={t('prayer.location.noCityTitle')}
            description={t('prayer.location.noCityDescription')}
            action={{ label: t('prayer.location.enterCoordinates'), onPress: onEnterCoordinates }}
          />
        ) : (
          <Group>
            {cities.map((city) => (
              <Row
                key={city.id}
                icon="map-pin"
                title={city.name}
                description={[city.regionName, language === 'id' ? city.countryNameId : city.countryNameEn]
                  .filter(Boolean)
                  .join(', ')}
                trailing={null}
                onPress={() => onSelect(toManualLocation(city))}
              />
            ))}
          </Group>
        )
      }
    </QueryView>
  );
}

function LocationSources({ onSelect, onEnterCoordinates }: LocationChoiceProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const location = usePrayerSettings().data?.location;
  const locate = useServiceMutation(locatePhone, {
    invalidates: [PERMISSIONS_KEY],
    getErrorMessage: () => t('prayer.location.failures.timeout'),
  });
  const status = locate.data?.status;
  const openSettings = useServiceMutation(
    (services) =>
      status === 'denied' ? services.permissions.openSettings('location') : services.location.openLocationSettings(),
    { getErrorMessage: () => t('common.settingsUnavailable') },
  );
  const startLocating = (): void =>
    locate.mutate(undefined, { onSuccess: (result) => result.status === 'found' && onSelect(result.location) });

  return (
    <>
      <Group>
        <Row
          icon="crosshair"
          title={t('prayer.location.useGps')}
          description={t(locate.isPending ? 'prayer.location.locating' : 'prayer.location.useGpsDescription')}
          trailing={locate.isPending ? <ActivityIndicator aria-hidden color={colors.primary} /> : undefined}
          onPress={locate.isPending ? undefined : startLocating}
        />
        <Row
          icon="edit-3"
          title={t('prayer.location.enterCoordinates')}
          description={t('prayer.location.enterCoordinatesDescription')}
          onPress={onEnterCoordinates}
        />
      </Group>
      {status && status !== 'found' && (
        <Banner
          tone="warning"
          icon="alert-triangle"
          title={t(`prayer.location.failures.${status}`)}
          description={t('prayer.location.alternative')}
          action={
            status === 'timeout'
              ? { label: t('common.retry'), onPress: startLocating }
              : { label: t('common.openSettings'), onPress: () => openSettings.mutate() }
          }
        />
      )}
      {location && (
        <Group title={t('prayer.location.current')}>
          <Row
            icon="map-pin"
            title={getLocationName(location)}
            description={`${location.latitude.toFixed(4)}, ${location.longitude.toFixed(4)}\n${t(`prayer.location.sourceDescriptions.${location.source}`)}`}
            trailing={<Icon name="check-circle" color="primary" />}
          />
        </Group>
      )}
    </>
  );
}

/** Returns to the screen that opened it once a location is saved. */
export function LocationPage(): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const [query] = useDebounce(text.trim(), SEARCH_DELAY_MS);
  const [isEnteringCoordinates, setIsEnteringCoordinates] = useState(false);
  const updateSettings = useUpdatePrayerSettings();
  const describe = useServiceMutation((services, coordinates: Coordinates) =>
    describeCoordinates(services, coordinates, 'manual'),
  );
  const choiceProps: LocationChoiceProps = {
    onSelect: (location) => updateSettings.mutate({ location }, { onSuccess: goBack }),
    onEnterCoordinates: () => setIsEnteringCoordinates(true),
  };

  return (
    <Page title={t('prayer.location.title')}>
      <View style={styles.search}>
        <SearchField
          label={t('prayer.location.search')}
          value={text}
          maxLength={MAXIMUM_CITY_QUERY_LENGTH}
          onChangeText={setText}
        />
      </View>
      <ScrollContent>
        {query === '' ? <LocationSources {...choiceProps} /> : <CityResults query={query} {...choiceProps} />}
      </ScrollContent>
      {isEnteringCoordinates && (
        <CoordinatesDialog
          isBusy={describe.isPending || updateSettings.isPending}
          onSubmit={(coordinates) => describe.mutate(coordinates, { onSuccess: choiceProps.onSelect })}
          onDismiss={() => setIsEnteringCoordinates(false)}
        />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({ search: { paddingHorizontal: SPACING.cardGutter, paddingBottom: SPACING.xs } });
