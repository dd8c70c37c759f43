import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Card } from '@/components/ui/Card';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { Group } from '@/components/ui/Group';
import { Page } from '@/components/ui/Page';
import { QueryView } from '@/components/ui/QueryView';
import { Row } from '@/components/ui/Row';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { usePreferences, useTranslation } from '@/hooks/preferences-provider';
import { useReaderContent } from '@/hooks/quran-store';
import { useReaderSettings } from '@/hooks/reading-store';
import { useServiceMutation } from '@/hooks/service-mutation';
import { updatePreferences } from '@/services/preferences/preferences-service';
import { LANGUAGES } from '@/types/preferences';

import { ReaderSwitchRow, ReciterRow, TextSizeRow } from './ReaderOptionRows';
import { VerseText } from './VerseText';

export function ReaderSettingsPage(): ReactElement {
  const { t } = useTranslation();
  const { translationLanguage } = usePreferences();
  const savePreferences = useServiceMutation(updatePreferences);
  const sampleVerse = useReaderContent(1).data?.verses[1];

  return (
    <Page title={t('quran.options.title')}>
      <QueryView query={useReaderSettings()}>
        {(settings) => (
          <ScrollContent>
            {sampleVerse && (
              <Card>
                <VerseText verse={sampleVerse} settings={settings} />
              </Card>
            )}
            <Group title={t('quran.options.textSection')}>
              <TextSizeRow settings={settings} />
              <ReaderSwitchRow settings={settings} name="isWordByWord" />
              <ReaderSwitchRow settings={settings} name="showsTransliteration" />
              <ReaderSwitchRow settings={settings} name="showsTranslation" />
              <ChoiceRow
                title={t('quran.options.translationLanguage')}
                choices={LANGUAGES.map((value) => ({
                  value,
                  title: t(`common.languages.${value}`),
                  description: t(`quran.options.translators.${value}`),
                }))}
                selectedValue={translationLanguage}
                onSelect={(value) => savePreferences.mutate({ translationLanguage: value })}
              />
            </Group>
            <Group title={t('quran.options.audioSection')}>
              <ReciterRow settings={settings} />
              <ReaderSwitchRow settings={settings} name="continuesToNextSurah" />
              <Row title={t('audio.downloads.title')} onPress={() => router.push('/settings/downloads')} />
            </Group>
          </ScrollContent>
        )}
      </QueryView>
    </Page>
  );
}
