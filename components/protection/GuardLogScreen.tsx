import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Page } from '@/components/ui/Page';
import { QueryView } from '@/components/ui/QueryView';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/layout';
import { useTranslation } from '@/hooks/preferences-provider';
import { useServiceMutation } from '@/hooks/service-mutation';
import { useRecord } from '@/hooks/service-query';
import { countUnreviewedEntries, markGuardLogReviewed } from '@/services/protection/guard-log';
import { guardLogRecord, type GuardLogEntry } from '@/services/protection/protection-records';

import { GuardLogRow } from './GuardLogRow';

function ReviewHeader({ unreviewedCount }: { unreviewedCount: number }): ReactElement {
  const { t } = useTranslation();
  const review = useServiceMutation(markGuardLogReviewed);
  return (
    <View style={styles.header}>
      <Text variant="sectionLabel">{t('protection.log.newCount', { count: unreviewedCount })}</Text>
      <Button variant="text" icon="check" label={t('protection.log.markRead')} onPress={() => review.mutate()} />
    </View>
  );
}

function EntryList({ entries }: { entries: GuardLogEntry[] }): ReactElement {
  const { t } = useTranslation();
  const unreviewedCount = countUnreviewedEntries(entries);
  return (
    <FlashList
      data={[...entries].reverse()}
      keyExtractor={(entry) => entry.id}
      ListHeaderComponent={unreviewedCount > 0 ? <ReviewHeader unreviewedCount={unreviewedCount} /> : null}
      renderItem={({ item, index }) => (
        <>
          {index > 0 && index === unreviewedCount && (
            <Text variant="sectionLabel" style={styles.earlierLabel}>
              {t('protection.log.earlier')}
            </Text>
          )}
          <GuardLogRow entry={item} />
        </>
      )}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
    />
  );
}

export function GuardLogScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Page title={t('protection.log.title')}>
      <QueryView query={useRecord(guardLogRecord)}>
        {(entries) =>
          entries.length === 0 ? (
            <EmptyState
              icon="check-circle"
              title={t('protection.log.empty.title')}
              description={t('protection.log.empty.description')}
            />
          ) : (
            <EntryList entries={entries} />
          )
        }
      </QueryView>
    </Page>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.cardGutter, paddingVertical: SPACING.sm },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingStart: SPACING.xs,
  },
  earlierLabel: { padding: SPACING.xs, paddingVertical: SPACING.md },
});
