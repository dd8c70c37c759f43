import { FlashList } from '@shopify/flash-list';
import { sortBy } from 'es-toolkit';
import { useEffect, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useDebounce } from 'use-debounce';

import { ChoiceChip } from '@/components/ui/Chip';
import { ChoiceDialog, type Choice } from '@/components/ui/ChoiceDialog';
import { EmptyState } from '@/components/ui/EmptyState';
import { Page } from '@/components/ui/Page';
import { QueryView } from '@/components/ui/QueryView';
import { SearchField } from '@/components/ui/SearchField';
import { SPACING } from '@/constants/layout';
import { useCategorizedApps } from '@/hooks/limits-store';
import { useTranslation } from '@/hooks/preferences-provider';
import { useServiceMutation } from '@/hooks/service-mutation';
import { useServices } from '@/hooks/services-provider';
import { markAppsReviewed, setAppCategory } from '@/services/limits/app-assignment-service';
import { filterApps, type CategorizedApp } from '@/services/limits/app-categories';
import type { LimitCategory } from '@/types/guard';
import { LIMIT_CATEGORIES } from '@/types/limits';

import { AppRow } from './AppRow';

const SEARCH_DELAY_MS = 150;

type CategoryFilter = LimitCategory | null | 'all';

export function AppAssignmentScreen(): ReactElement {
  const services = useServices();
  const { t } = useTranslation();
  const appsQuery = useCategorizedApps();
  const { mutate: saveCategory } = useServiceMutation(setAppCategory);
  const [searchText, setSearchText] = useState('');
  const [query] = useDebounce(searchText, SEARCH_DELAY_MS);
  const [filter, setFilter] = useState<CategoryFilter>('all');
  const [editedApp, setEditedApp] = useState<CategorizedApp | null>(null);

  // The "New" marks stay for the whole visit.
  useEffect(() => () => void markAppsReviewed(services).catch(services.system.logError), [services]);

  const choices: Choice<LimitCategory | null>[] = [
    ...LIMIT_CATEGORIES.map((value) => ({ value, title: t(`common.categories.${value}`) })),
    { value: null, title: t('limits.apps.noCategory'), description: t('limits.apps.noCategoryHint') },
  ];
  const filters: Choice<CategoryFilter>[] = [{ value: 'all', title: t('limits.apps.all') }, ...choices];

  function listVisibleApps(apps: CategorizedApp[]): CategorizedApp[] {
    const matches = filterApps(apps, query).filter((app) => filter === 'all' || app.category === filter);
    return sortBy(matches, [(app) => (app.isNew ? 0 : 1)]);
  }

  function showAllApps(): void {
    setSearchText('');
    setFilter('all');
  }

  return (
    <Page title={t('limits.apps.title')}>
      <View style={styles.search}>
        <SearchField label={t('limits.apps.search')} value={searchText} onChangeText={setSearchText} maxLength={100} />
      </View>
      <View>
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.filters}
        >
          {filters.map(({ value, title }) => (
            <ChoiceChip key={title} label={title} isSelected={filter === value} onPress={() => setFilter(value)} />
          ))}
        </ScrollView>
      </View>
      <QueryView query={appsQuery}>
        {(apps) => (
          <FlashList
            data={listVisibleApps(apps)}
            keyExtractor={(app) => app.packageName}
            keyboardShouldPersistTaps="handled"
            maintainVisibleContentPosition={{ disabled: true }}
            renderItem={({ item }) => <AppRow app={item} onPress={() => setEditedApp(item)} />}
            ListEmptyComponent={
              <EmptyState
                icon="search"
                title={t('limits.apps.empty')}
                action={{ label: t('limits.apps.showAll'), onPress: showAllApps }}
              />
            }
          />
        )}
      </QueryView>
      {editedApp && (
        <ChoiceDialog
          title={editedApp.label}
          description={t('limits.apps.choiceHint')}
          choices={choices}
          selectedValue={editedApp.category}
          onSelect={(category) => saveCategory({ packageName: editedApp.packageName, category })}
          onDismiss={() => setEditedApp(null)}
        />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACING.cardGutter },
  filters: { gap: SPACING.sm, paddingHorizontal: SPACING.cardGutter, paddingVertical: SPACING.xs },
});
