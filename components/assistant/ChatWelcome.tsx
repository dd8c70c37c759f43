import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { DuskSurface } from '@/components/ui/DuskSurface';
import { Group } from '@/components/ui/Group';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { Text } from '@/components/ui/Text';
import { DUSK_COLORS } from '@/constants/colors';
import { SPACING } from '@/constants/layout';
import { useTranslation } from '@/hooks/preferences-provider';

const SUGGESTIONS = [
  { topic: 'patience', icon: 'anchor' },
  { topic: 'parents', icon: 'heart' },
  { topic: 'remembrance', icon: 'beads' },
  { topic: 'anger', icon: 'wind' },
] as const satisfies { topic: string; icon: IconName }[];

export function ChatWelcome({ onAsk }: { onAsk: (question: string) => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollContent>
      <DuskSurface style={styles.hero}>
        <Icon name="book-open" size={28} tint={DUSK_COLORS.amber} />
        <Text variant="pageTitle" role="heading" style={styles.heroText}>
          {t('assistant.welcome.heading')}
        </Text>
        <Text style={styles.heroText}>{t('assistant.welcome.body')}</Text>
      </DuskSurface>
      <Group title={t('assistant.welcome.suggestions')}>
        {SUGGESTIONS.map(({ topic, icon }) => {
          const question = t(`assistant.suggestions.${topic}`);
          return <Row key={topic} icon={icon} title={question} onPress={() => onAsk(question)} />;
        })}
      </Group>
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  hero: { gap: SPACING.sm, padding: SPACING.headerGutter },
  heroText: { color: DUSK_COLORS.onDusk },
});
