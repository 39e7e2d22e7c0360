import { ActivityIndicator, View } from 'react-native';
import type { OpenQuestion } from '../../hooks/assistant/useConversation';
import type { AssistantMessage } from '../../services/api/generated/endpoints';
import { getErrorMessage } from '../../services/errorMessages';
import { createThemedStyles, spacing, useTheme } from '../../theme';
import { Banner, Column, IconCircle, Row, RowGroup, Text } from '../ui';
import { SuggestionRow } from './SuggestionRow';

const ICON_SIZE = 26;

function QuestionBubble({ text }: { text: string }) {
  return (
    <View style={useStyles().question}>
      <Text color="onPrimary" selectable>
        {text}
      </Text>
    </View>
  );
}

export function ConversationMessage({ message }: { message: AssistantMessage }) {
  const styles = useStyles();
  if (message.role === 'user') {
    return <QuestionBubble text={message.text} />;
  }
  return (
    <Column gap="md" style={styles.reply}>
      <Row gap="sm">
        <IconCircle name="sparkles" size={ICON_SIZE} />
        <Text variant="overline" color="textMuted">
          AI-generated
        </Text>
      </Row>
      <Text selectable>{message.text}</Text>
      {message.suggestions.length > 0 && (
        <RowGroup title="Add to your wishlist">
          {message.suggestions.map(suggestion => (
            <SuggestionRow key={suggestion.id} carId={message.carId} suggestion={suggestion} />
          ))}
        </RowGroup>
      )}
    </Column>
  );
}

interface OpenQuestionMessageProps {
  question: OpenQuestion;
  onRetry(): void;
  onEdit(): void;
}

export function OpenQuestionMessage({ question, onRetry, onEdit }: OpenQuestionMessageProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View>
      <QuestionBubble text={question.text} />
      {question.error ? (
        <Banner
          tone="danger"
          message={getErrorMessage(question.error)}
          actions={[
            { label: 'Edit', onPress: onEdit },
            { label: 'Retry', onPress: onRetry },
          ]}
          style={styles.reply}
        />
      ) : (
        <Row role="status" gap="sm" style={styles.reply}>
          <ActivityIndicator color={colors.accent} aria-hidden />
          <Text color="textMuted">Looking over your build…</Text>
        </Row>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  question: {
    alignSelf: 'flex-end',
    maxWidth: '82%',
    marginVertical: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: 20,
    borderBottomRightRadius: 6,
    backgroundColor: colors.primary,
  },
  reply: { marginBottom: spacing.md },
}));
