import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { Text } from '@/components/ui/Text';
import { RADII, SPACING } from '@/constants/layout';
import { useCitedPassages, useClearChat } from '@/hooks/chat-store';
import { useTranslation } from '@/hooks/preferences-provider';
import { createStylesHook } from '@/hooks/theme-provider';
import type { Exchange } from '@/services/assistant/chat-service';

import { Reply } from './Reply';

/** FlashList measures a resized row after the render that resized it. */
const LAYOUT_DELAY_MS = 100;

function ClearChatButton(): ReactElement {
  const { t } = useTranslation();
  const clearing = useClearChat();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button variant="text" icon="trash-2" label={t('assistant.clear.action')} onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <Dialog
          title={t('assistant.clear.title')}
          description={t('assistant.clear.body')}
          action={{
            label: t('assistant.clear.confirm'),
            variant: 'danger',
            onPress: () => clearing.mutate(undefined, { onSettled: () => setIsConfirming(false) }),
          }}
          onDismiss={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

interface ExchangeListProps {
  exchanges: Exchange[];
  isBusy: boolean;
  onRetry: (exchange: Exchange) => void;
}

/** The history, scrolled to the latest question so that a long answer is read from its start. */
export function ExchangeList({ exchanges, isBusy, onRetry }: ExchangeListProps): ReactElement {
  const styles = useStyles();
  const listRef = useRef<FlashListRef<Exchange>>(null);
  const lastIndex = exchanges.length - 1;
  const lastExchange = exchanges[lastIndex];
  const [initialIndex] = useState(lastIndex);
  const lastPassages = useCitedPassages(lastExchange?.citations ?? []).data;

  // The last row grows twice: when its reply arrives, and when its citations have been read.
  useEffect(() => {
    const timer = setTimeout(
      () => listRef.current?.scrollToIndex({ index: lastIndex, animated: true }),
      LAYOUT_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [lastIndex, lastExchange?.id, lastExchange?.status, lastPassages]);

  return (
    <FlashList
      ref={listRef}
      data={exchanges}
      initialScrollIndex={initialIndex}
      keyExtractor={({ id }) => id}
      getItemType={({ status }) => status}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      ListFooterComponent={ClearChatButton}
      renderItem={({ item: exchange }) => (
        <View style={styles.exchange}>
          <View style={styles.question}>
            <Text color="onPrimaryContainer">{exchange.question}</Text>
          </View>
          <Reply exchange={exchange} isBusy={isBusy} onRetry={() => onRetry(exchange)} />
        </View>
      )}
    />
  );
}

const useStyles = createStylesHook((colors) => ({
  content: { paddingHorizontal: SPACING.cardGutter, paddingBottom: SPACING.sm },
  exchange: { gap: SPACING.md, paddingTop: SPACING.lg, paddingBottom: SPACING.sm },
  question: {
    alignSelf: 'flex-end',
    maxWidth: '85%',
    paddingHorizontal: SPACING.lg,
    paddingVertical: 10,
    borderRadius: RADII.group,
    borderBottomEndRadius: SPACING.xs,
    backgroundColor: colors.primaryContainer,
  },
}));
