import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ArabicText } from '@/components/ui/ArabicText';
import { Card } from '@/components/ui/Card';
import { Group, SectionLabel } from '@/components/ui/Group';
import { IconButton } from '@/components/ui/IconButton';
import { Page } from '@/components/ui/Page';
import { QueryView } from '@/components/ui/QueryView';
import { Row } from '@/components/ui/Row';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { StarBadge } from '@/components/ui/StarBadge';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/layout';
import { useHadith, useHadithList, useShareHadith } from '@/hooks/hadith-store';
import { usePreferences, useTranslation } from '@/hooks/preferences-provider';
import { useReaderSettings } from '@/hooks/reading-store';
import { createStylesHook } from '@/hooks/theme-provider';
import type { HadithCollection, HadithRow } from '@/types/hadith';

import { MissingHadithPage } from './MissingHadithPage';
import { TranslationNotice } from './TranslationNotice';
import { TranslationText } from './TranslationText';

/** Hadith are longer than most verses, so their Arabic is one step smaller than the Qur'an reader's. */
const ARABIC_SIZE_RATIO = 0.9;

interface HadithPageProps {
  collection: HadithCollection;
  number: number;
}

function HadithText({ hadith }: { hadith: HadithRow }): ReactElement {
  const styles = useStyles();
  const { t, language } = useTranslation();
  const { translationLanguage } = usePreferences();
  const { data: settings } = useReaderSettings();
  return (
    <ScrollContent>
      <View style={styles.heading}>
        <StarBadge number={hadith.number} size={48} />
        <Text variant="pageTitle" role="heading" style={styles.fill}>
          {hadith[`title_${language}`]}
        </Text>
      </View>
      <Card>
        <ArabicText selectable size={settings && settings.arabicSize * ARABIC_SIZE_RATIO}>
          {hadith.text_ar}
        </ArabicText>
      </Card>
      <SectionLabel>{t('hadith.translation')}</SectionLabel>
      <TranslationText selectable style={[styles.paragraph, styles.translation]}>
        {hadith[`trans_${translationLanguage}`]}
      </TranslationText>
      <Group>
        <Row icon="user" title={hadith[`narrator_${language}`]} description={t('hadith.narrator')} />
        <Row icon="book" title={hadith[`source_${language}`]} description={t('hadith.source')} />
      </Group>
      <SectionLabel>{t('hadith.transliteration')}</SectionLabel>
      <Text selectable color="onSurfaceVariant" style={styles.paragraph}>
        {hadith.translit}
      </Text>
      <TranslationNotice />
    </ScrollContent>
  );
}

function HadithPager({ collection, number }: HadithPageProps): ReactElement | null {
  const styles = useStyles();
  const { t } = useTranslation();
  const { data: hadiths } = useHadithList(collection);
  if (!hadiths) return null;

  const index = hadiths.findIndex((hadith) => hadith.number === number);
  const showHadith = (newIndex: number): void => router.setParams({ number: String(hadiths[newIndex]?.number) });
  return (
    <View style={styles.pager}>
      <IconButton
        icon="chevron-left"
        variant="neutral"
        label={t('hadith.previous')}
        disabled={index === 0}
        onPress={() => showHadith(index - 1)}
      />
      <Text variant="label" color="onSurfaceVariant" align="center" style={styles.fill}>
        {t('hadith.position', { index: index + 1, total: hadiths.length })}
      </Text>
      <IconButton
        icon="chevron-right"
        variant="neutral"
        label={t('hadith.next')}
        disabled={index === hadiths.length - 1}
        onPress={() => showHadith(index + 1)}
      />
    </View>
  );
}

export function HadithPage({ collection, number }: HadithPageProps): ReactElement {
  const { t } = useTranslation();
  const shareHadith = useShareHadith();
  const hadithQuery = useHadith(collection, number);
  const hadith = hadithQuery.data;
  if (hadith === null) return <MissingHadithPage />;

  return (
    <Page
      title={t(`hadith.collections.${collection}.title`)}
      actions={hadith && <IconButton icon="share-2" label={t('common.share')} onPress={() => shareHadith(hadith)} />}
    >
      <QueryView query={hadithQuery}>
        {() =>
          hadith && (
            <>
              <HadithText key={hadith.number} hadith={hadith} />
              <HadithPager collection={collection} number={number} />
            </>
          )
        }
      </QueryView>
    </Page>
  );
}

const useStyles = createStylesHook((colors) => ({
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingBottom: SPACING.xs },
  fill: { flex: 1 },
  paragraph: { marginTop: -SPACING.xs, paddingHorizontal: SPACING.xs },
  translation: { fontSize: 16, lineHeight: 25 },
  pager: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.lg,
    paddingVertical: 6,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
}));
