import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { StepHeading } from '@/components/pin/StepHeading';
import { Group } from '@/components/ui/Group';
import { Page } from '@/components/ui/Page';
import { Row } from '@/components/ui/Row';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { useTranslation } from '@/hooks/preferences-provider';
import { useServices } from '@/hooks/services-provider';
import { RECORDING_URL } from '@/services/adhan/recording-download';

/** `server` and `websites` cover every request that the app makes. Update them with each new one. */
const TOPICS_BY_SECTION = {
  phone: [
    { name: 'records', icon: 'smartphone' },
    { name: 'usage', icon: 'bar-chart-2' },
    { name: 'screen', icon: 'eye-off' },
    { name: 'voice', icon: 'mic' },
    { name: 'location', icon: 'map-pin' },
  ],
  server: [
    { name: 'suggestion', icon: 'sliders' },
    { name: 'assistant', icon: 'message-circle' },
    { name: 'signIn', icon: 'mail' },
    { name: 'signedIn', icon: 'user' },
  ],
  websites: [
    { name: 'audio', icon: 'headphones' },
    { name: 'downloads', icon: 'download-cloud' },
    { name: 'address', icon: 'globe' },
  ],
  control: [
    { name: 'sharing', icon: 'share-2' },
    { name: 'deletion', icon: 'trash-2' },
  ],
} as const;

export function PrivacyScreen(): ReactElement {
  const { t } = useTranslation();
  // A build can serve both downloads from its own addresses.
  const hosts = {
    adhanHost: new URL(RECORDING_URL).host,
    speechHost: new URL(useServices().speech.modelArchive.url).host,
  };
  return (
    <Page title={t('settings.privacy.title')}>
      <ScrollContent>
        <StepHeading icon="shield" title={t('settings.privacy.heading')} description={t('settings.privacy.summary')} />
        {(Object.keys(TOPICS_BY_SECTION) as (keyof typeof TOPICS_BY_SECTION)[]).map((section) => (
          <Group key={section} title={t(`settings.privacy.sections.${section}`)}>
            {TOPICS_BY_SECTION[section].map(({ name, icon }) => (
              <Row
                key={name}
                icon={icon}
                title={t(`settings.privacy.topics.${name}.title`)}
                description={t(`settings.privacy.topics.${name}.body`, hosts)}
                style={styles.topic}
              />
            ))}
          </Group>
        ))}
      </ScrollContent>
    </Page>
  );
}

const styles = StyleSheet.create({ topic: { alignItems: 'flex-start', paddingVertical: 14 } });
