import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChoiceChip } from '@/components/ui/Chip';
import { Group, SectionLabel } from '@/components/ui/Group';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/layout';
import { useTranslation } from '@/hooks/preferences-provider';

const TOPICS = [
  { name: 'patience', icon: 'anchor' },
  { name: 'peace', icon: 'feather' },
  { name: 'parents', icon: 'home' },
  { name: 'gratitude', icon: 'sun' },
  { name: 'forgiveness', icon: 'heart' },
  { name: 'time', icon: 'clock' },
] as const satisfies { name: string; icon: IconName }[];

const EXAMPLES = [
  { name: 'question', icon: 'help-circle' },
  { name: 'reference', icon: 'hash' },
  { name: 'name', icon: 'star' },
  { name: 'arabic', icon: 'align-right' },
  { name: 'sound', icon: 'volume-2' },
] as const satisfies { name: string; icon: IconName }[];

export function SearchSuggestions({ onSelect }: { onSelect: (query: string) => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollContent keyboardDismissMode="on-drag">
      <View>
        <SectionLabel>{t('search.topicsTitle')}</SectionLabel>
        <View style={styles.topics}>
          {TOPICS.map(({ name, icon }) => {
            const topic = t(`search.topics.${name}`);
            return <ChoiceChip key={name} label={topic} icon={icon} onPress={() => onSelect(topic)} />;
          })}
        </View>
      </View>
      <Group title={t('search.examplesTitle')}>
        {EXAMPLES.map(({ name, icon }) => {
          const query = t(`search.examples.${name}.query`);
          return (
            <Row
              key={name}
              icon={icon}
              title={t(`search.examples.${name}.title`)}
              description={t('search.example', { query })}
              trailing={<Icon name="arrow-up-left" size={20} />}
              onPress={() => onSelect(query)}
            />
          );
        })}
      </Group>
      <Text variant="secondary" align="center">
        {t('search.offlineNote')}
      </Text>
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  topics: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm, rowGap: SPACING.xs, marginTop: SPACING.xs },
});
