import { FlashList } from '@shopify/flash-list';
import { useEffect, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { ChoiceChip } from '@/components/ui/Chip';
import { ChoiceDialog, type Choice } from '@/components/ui/ChoiceDialog';
import { EmptyState } from '@/components/ui/EmptyState';
import { SearchField } from '@/components/ui/SearchField';
import { SPACING } from '@/constants/layout';
import { useTranslation } from '@/hooks/preferences-provider';
import { useServiceMutation } from '@/hooks/service-mutation';
import { useServices } from '@/hooks/services-provider';
import { markAppsReviewed, setAppCategory } from '@/services/limits/app-assignment-service';
import { getAppCategory, isAppNew, type AppAssignments } from '@/services/limits/app-categories';
import { filterApps, type AppFilter, type ListedApp } from '@/services/limits/app-list';
import type { LimitCategory } from '@/types/guard';
import { LIMIT_CATEGORIES } from '@/types/limits';

import { AppRow } from './AppRow';

const NO_FILTER: AppFilter = { query: '', category: 'all' };

/** The searchable list of `apps`, in which a press changes an app's category. */
export function AppList({ apps, assignments }: { apps: ListedApp[]; assignments: AppAssignments }): ReactElement {
  const services = useServices();
  const { t } = useTranslation();
  const { mutate: saveCategory } = useServiceMutation(setAppCategory);
  const [filter, setFilter] = useState(NO_FILTER);
  const [editedApp, setEditedApp] = useState<ListedApp | null>(null);

  // The "New" marks stay for the whole visit.
  useEffect(() => () => void markAppsReviewed(services).catch(services.system.logError), [services]);

  const choices: Choice<LimitCategory | null>[] = [
    ...LIMIT_CATEGORIES.map((value) => ({ value, title: t(`common.categories.${value}`) })),
    { value: null, title: t('limits.apps.noCategory'), description: t('limits.apps.noCategoryHint') },
  ];
  const filterChoices: Choice<AppFilter['category']>[] = [{ value: 'all', title: t('limits.apps.all') }, ...choices];

  return (
    <>
      <View style={styles.search}>
        <SearchField
          label={t('limits.apps.search')}
          value={filter.query}
          onChangeText={(query) => setFilter({ ...filter, query })}
          maxLength={100}
        />
      </View>
      <View>
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.filters}
        >
          {filterChoices.map(({ value, title }) => (
            <ChoiceChip
              key={title}
              label={title}
              isSelected={filter.category === value}
              onPress={() => setFilter({ ...filter, category: value })}
            />
          ))}
        </ScrollView>
      </View>
      <FlashList
        data={filterApps(apps, assignments, filter)}
        keyExtractor={(app) => app.packageName}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        renderItem={({ item: app }) => (
          <AppRow
            app={app}
            category={getAppCategory(app, assignments)}
            isNew={isAppNew(app, assignments)}
            onPress={() => setEditedApp(app)}
          />
        )}
        ListEmptyComponent={
          <EmptyState
            icon="search"
            title={t('limits.apps.empty')}
            action={{ label: t('limits.apps.showAll'), onPress: () => setFilter(NO_FILTER) }}
          />
        }
      />
      {editedApp && (
        <ChoiceDialog
          title={editedApp.label}
          description={t('limits.apps.choiceHint')}
          choices={choices}
          selectedValue={getAppCategory(editedApp, assignments)}
          onSelect={(category) => saveCategory({ packageName: editedApp.packageName, category })}
          onDismiss={() => setEditedApp(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACING.cardGutter },
  filters: { gap: SPACING.sm, paddingHorizontal: SPACING.cardGutter, paddingVertical: SPACING.xs },
});
