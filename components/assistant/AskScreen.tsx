import type { ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { Dialog } from '@/components/ui/Dialog';
import { QueryView } from '@/components/ui/QueryView';
import { useAskQuestion, useExchanges } from '@/hooks/chat-store';
import { useTranslation } from '@/hooks/preferences-provider';
import type { QuestionRequest } from '@/services/assistant/chat-service';

import { ChatWelcome } from './ChatWelcome';
import { ExchangeList } from './ExchangeList';
import { QuestionComposer } from './QuestionComposer';

export function AskScreen(): ReactElement {
  const { t } = useTranslation();
  const exchangesQuery = useExchanges();
  const asking = useAskQuestion();
  const isBusy = asking.isPending || Boolean(exchangesQuery.data?.some(({ status }) => status === 'pending'));

  function askQuestion(request: QuestionRequest): void {
    if (isBusy) return;
    Keyboard.dismiss();
    asking.mutate(request);
  }

  return (
    <View style={styles.flexible}>
      <View style={styles.flexible}>
        <QueryView query={exchangesQuery}>
          {(exchanges) =>
            exchanges.length === 0 ? (
              <ChatWelcome onAsk={(question) => askQuestion({ question })} />
            ) : (
              <ExchangeList
                exchanges={exchanges}
                isBusy={isBusy}
                onRetry={({ id, question }) => askQuestion({ question, replacedId: id })}
              />
            )
          }
        </QueryView>
      </View>
      <QuestionComposer isBusy={isBusy} onAsk={askQuestion} />
      {asking.data === 'noticeRequired' && (
        <Dialog
          title={t('assistant.notice.title')}
          description={t('assistant.notice.body')}
          action={{
            label: t('assistant.notice.accept'),
            onPress: () => askQuestion({ ...asking.variables, acceptsNotice: true }),
          }}
          onDismiss={asking.reset}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ flexible: { flex: 1 } });
