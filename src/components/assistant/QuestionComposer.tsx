import { LIMITS } from '../../services/api/generated/limits';
import { formatNumber } from '../../utils/locale';
import { Banner, ComposerInput, IconButton, Row } from '../ui';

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
    <>
      {isTooLong && (
        <Banner
          tone="danger"
          message={`Use up to ${formatNumber(LIMITS.textLength)} characters.`}
        />
      )}
      <Row gap="sm" align="flex-end">
        <ComposerInput
          label="Question"
          placeholder="Ask about this build"
          isInvalid={isTooLong}
          value={draft}
          onChangeText={onDraftChange}
        />
        <IconButton
          variant="primary"
          icon="arrow-up"
          label="Send"
          disabled={text === '' || isTooLong || isBlocked}
          onPress={() => onSend(text)}
        />
      </Row>
    </>
  );
}
