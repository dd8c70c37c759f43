import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { useIsFontLarge } from '@/components/ui/font-scale';
import { Icon } from '@/components/ui/Icon';
import { PermissionBanner } from '@/components/ui/PermissionBanner';
import { useIsPrayerChannelBlocked } from '@/hooks/adhan-store';
import { useObservableValue } from '@/hooks/observable-value';
import { useIsPermissionGranted } from '@/hooks/permissions-store';
import { useTranslation } from '@/hooks/preferences-provider';
import { useServiceMutation } from '@/hooks/service-mutation';
import { useServices } from '@/hooks/services-provider';
import { getAdhanPlayback, stopAdhan } from '@/services/adhan/adhan-playback';

export function AdhanPlayingBanner(): ReactElement | null {
  const services = useServices();
  const { t } = useTranslation();
  const isFontLarge = useIsFontLarge();
  if (!useObservableValue(getAdhanPlayback(services))) return null;
  const stopAction = { label: t('prayer.adhan.stop'), onPress: () => stopAdhan(services) };
  return (
    <Banner
      tone="primary"
      icon="volume-2"
      title={t('prayer.adhan.playing')}
      action={isFontLarge ? stopAction : undefined}
      trailing={isFontLarge ? <Icon name="square" size={20} color="onPrimaryContainer" /> : <Button {...stopAction} />}
    />
  );
}

/** Shows the most serious setting that keeps the Adhan from sounding on time, with a link to it. */
export function AdhanPermissionBanner(): ReactElement {
  const { t } = useTranslation();
  const hasNotifications = useIsPermissionGranted('notifications');
  const isChannelBlocked = useIsPrayerChannelBlocked();
  const openSettings = useServiceMutation(({ permissions }) => permissions.openSettings('notifications'), {
    getErrorMessage: () => t('common.settingsUnavailable'),
  });

  if (!hasNotifications)
    return <PermissionBanner permission="notifications" title={t('prayer.adhan.notificationsOff')} />;
  if (!isChannelBlocked) return <PermissionBanner permission="exactAlarms" title={t('prayer.adhan.exactAlarmsOff')} />;
  return (
    <Banner
      tone="warning"
      icon="bell-off"
      title={t('prayer.adhan.notificationsOff')}
      description={t('prayer.adhan.channelOff')}
      action={{ label: t('common.openSettings'), onPress: () => openSettings.mutate() }}
    />
  );
}
