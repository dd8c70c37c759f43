import { useState, type ReactElement } from 'react';
import { TextInput, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { MINIMUM_TARGET_SIZE, SPACING } from '@/constants/layout';
import { useIsOnline } from '@/hooks/network-store';
import { useTranslation } from '@/hooks/preferences-provider';
import { createStylesHook, useTheme } from '@/hooks/theme-provider';
import { MAXIMUM_QUESTION_LENGTH } from '@/services/assistant/chat-records';
import type { QuestionRequest } from '@/services/assistant/chat-service';

const MAXIMUM_FIELD_HEIGHT = 120;
/** The note does not scroll, so at full scale it would hide much of the chat. */
const MAXIMUM_NOTE_FONT_SCALE = 1.3;

interface QuestionComposerProps {
  isBusy: boolean;
  onAsk: (request: QuestionRequest) => void;
}

/** The question field. It keeps its text until the question is in the history. */
export function QuestionComposer({ isBusy, onAsk }: QuestionComposerProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [draft, setDraft] = useState('');
  const { length } = draft.trim();
  const isTooLong = length > MAXIMUM_QUESTION_LENGTH;
  const canSend = length > 0 && !isTooLong && !isBusy;

  function sendDraft(): void {
    if (canSend) onAsk({ question: draft, onStored: () => setDraft('') });
  }

  return (
    <View style={styles.composer}>
      {(isTooLong || !isOnline) && (
        <Text
          variant="secondary"
          color={isTooLong ? 'error' : 'onSurfaceVariant'}
          align="center"
          maxFontSizeMultiplier={MAXIMUM_NOTE_FONT_SCALE}
          aria-live="polite"
        >
          {isTooLong ? t('assistant.tooLong', { length, maximum: MAXIMUM_QUESTION_LENGTH }) : t('assistant.offline')}
        </Text>
      )}
      <View style={styles.line}>
        <TextInput
          multiline
          aria-label={t('assistant.question')}
          placeholder={t('assistant.placeholder')}
          placeholderTextColor={colors.onSurfaceVariant}
          cursorColor={colors.primary}
          enterKeyHint="send"
          submitBehavior="submit"
          value={draft}
          style={styles.input}
          onChangeText={setDraft}
          onSubmitEditing={sendDraft}
        />
        <IconButton
          icon="arrow-up"
          variant="filled"
          size={MINIMUM_TARGET_SIZE}
          label={t('assistant.send')}
          disabled={!canSend}
          onPress={sendDraft}
        />
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  composer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  input: {
    flex: 1,
    minHeight: MINIMUM_TARGET_SIZE,
    maxHeight: MAXIMUM_FIELD_HEIGHT,
    textAlignVertical: 'center',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: MINIMUM_TARGET_SIZE / 2,
    backgroundColor: colors.surfaceContainer,
    color: colors.onSurface,
    fontSize: 16,
  },
}));
