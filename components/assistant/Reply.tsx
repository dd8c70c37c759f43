import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon, type IconName } from '@/components/ui/Icon';
import { LiveRegion } from '@/components/ui/LiveRegion';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/layout';
import { useTranslation } from '@/hooks/preferences-provider';
import { useTheme } from '@/hooks/theme-provider';
import type { ReplyStatus } from '@/services/assistant/chat-records';
import type { Exchange } from '@/services/assistant/chat-service';
import type { Translator } from '@/services/localization/translator';

import { Answer } from './Answer';

interface Failure {
  icon: IconName;
  title: string;
  body?: string;
  isRetryable?: boolean;
}

function describeFailure(status: Exclude<ReplyStatus, 'pending' | 'answered'>, t: Translator): Failure {
  switch (status) {
    case 'unavailable':
      return { icon: 'cloud-off', title: t('assistant.unavailable'), isRetryable: true };
    case 'rateLimited':
      return { icon: 'clock', title: t('assistant.unavailable'), body: t('assistant.rateLimited'), isRetryable: true };
    default:
      return {
        icon: status === 'scholarRequired' ? 'book' : 'help-circle',
        title: t(`assistant.${status}.title`),
        body: t(`assistant.${status}.body`),
      };
  }
}

interface ReplyProps {
  exchange: Exchange;
  isBusy: boolean;
  onRetry: () => void;
}

export function Reply({ exchange, isBusy, onRetry }: ReplyProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  if (exchange.status === 'answered') return <Answer text={exchange.text} citations={exchange.citations} />;
  if (exchange.status === 'pending') {
    return (
      <Card style={styles.line}>
        <ActivityIndicator aria-hidden color={colors.primary} />
        <Text color="onSurfaceVariant" aria-live="polite" style={styles.texts}>
          {t('assistant.pending')}
        </Text>
      </Card>
    );
  }

  const { icon, title, body, isRetryable } = describeFailure(exchange.status, t);
  const openSearch = (): void =>
    router.navigate({ pathname: '/assistant/search', params: { query: exchange.question } });
  return (
    <Card style={styles.failure}>
      <View style={styles.line}>
        <Icon name={icon} color="primary" />
        <LiveRegion style={styles.texts}>
          <Text variant="row">{title}</Text>
          {body && <Text variant="secondary">{body}</Text>}
        </LiveRegion>
      </View>
      <View style={styles.actions}>
        {isRetryable && <Button variant="text" label={t('common.retry')} disabled={isBusy} onPress={onRetry} />}
        <Button variant="tonal" icon="search" label={t('assistant.searchVerses')} onPress={openSearch} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  failure: { gap: SPACING.md },
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1, gap: 2 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: SPACING.sm },
});
