import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { Page } from '@/components/ui/Page';
import { QueryView } from '@/components/ui/QueryView';
import { SPACING } from '@/constants/layout';
import { useTranslation } from '@/hooks/preferences-provider';
import { useRecord } from '@/hooks/service-query';
import { guardLogRecord } from '@/services/protection/protection-records';

import { GuardLogRow } from './GuardLogRow';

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
            <FlashList
              data={[...entries].reverse()}
              keyExtractor={(entry) => entry.id}
              renderItem={({ item }) => <GuardLogRow entry={item} />}
              maintainVisibleContentPosition={{ disabled: true }}
              contentContainerStyle={styles.content}
            />
          )
        }
      </QueryView>
    </Page>
  );
}

const styles = StyleSheet.create({ content: { paddingHorizontal: SPACING.cardGutter, paddingVertical: SPACING.md } });
