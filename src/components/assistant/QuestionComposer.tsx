import { StyleSheet } from 'react-native';
import { LIMITS } from '../../services/api/generated/limits';
import { formatNumber } from '../../utils/locale';
import { Column, IconButton, Row, TextField } from '../ui';

interface QuestionComposerProps {
  draft: string;
  /** True while an earlier question has no reply. */
  isBlocked: boolean;
  onDraftChange(draft: string): void;
  onSend(text: string): void;
}

export function QuestionComposer({
  draft,
  isBlocked,
  onDraftChange,
  onSend,
}: QuestionComposerProps) {
  const text = draft.trim();
  const isTooLong = text.length > LIMITS.textLength;
  return (
    <Row gap="sm" align="flex-end">
      <Column flex>
        <TextField
          label="Question"
          isLabelHidden
          multiline
          placeholder="Ask about this build"
          error={isTooLong ? `Use up to ${formatNumber(LIMITS.textLength)} characters.` : undefined}
          value={draft}
          onChangeText={onDraftChange}
          style={styles.input}
        />
      </Column>
      <IconButton
        variant="primary"
        icon="arrow-up"
        label="Send"
        disabled={text === '' || isTooLong || isBlocked}
        onPress={() => onSend(text)}
        style={styles.sendButton}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: 50, maxHeight: 120, paddingTop: 15, paddingBottom: 15 },
  sendButton: { marginBottom: 4 },
});
