import type { ComponentProps } from 'react';
import { View } from 'react-native';
import { useAiExplanation } from '../../hooks/scanner/useAiExplanation';
import { CODE_TABLE, type CodeExplanation, type Urgency } from '../../services/obd/codeTable';
import type { DtcReading } from '../../store/scanner/scannerSlice';
import { createThemedStyles, radius, spacing } from '../../theme';
import { Badge, Banner, Card, Column, Row, Skeleton, Text } from '../ui';
import { formatCodeTitle, mentionsBank } from './codeText';

const URGENCY_BADGES: Record<Urgency, ComponentProps<typeof Badge>> = {
  low: { label: 'OK to drive', tone: 'success', icon: 'checkmark-circle' },
  medium: { label: 'Fix soon', tone: 'warning', icon: 'time' },
  high: { label: 'Fix now', tone: 'danger', icon: 'warning' },
  critical: { label: 'Stop driving', tone: 'danger', icon: 'hand-left' },
};

function BundledExplanation({ explanation }: { explanation: CodeExplanation }) {
  const styles = useStyles();
  return (
    <>
      <Text color="textMuted">{explanation.meaning}</Text>
      {mentionsBank(explanation.title) && (
        <Text variant="caption" color="textMuted">
          Bank 1 is the side of the engine with cylinder 1, and bank 2 is the other side.
        </Text>
      )}
      <Column gap="xs" style={styles.footer}>
        <Text variant="overline" color="textMuted">
          Usual causes
        </Text>
        {explanation.causes.map(cause => (
          <Row key={cause} gap="sm" align="flex-start">
            <View style={styles.bullet} />
            <Text>{cause}</Text>
          </Row>
        ))}
      </Column>
    </>
  );
}

function AiExplanation({ code }: { code: string }) {
  const styles = useStyles();
  const { text, errorMessage, retryRequest } = useAiExplanation(code);

  if (errorMessage) {
    return (
      <Banner
        message={errorMessage}
        actions={retryRequest && [{ label: 'Retry', onPress: retryRequest }]}
      />
    );
  }
  if (text === undefined) {
    return (
      <Column accessible role="progressbar" aria-label={`Explaining ${code}`} gap="sm">
        <Skeleton height={14} />
        <Skeleton height={14} />
        <Skeleton height={14} width="60%" />
      </Column>
    );
  }
  return (
    <>
      <Text color="textMuted">{text}</Text>
      <Column style={styles.footer}>
        <Text variant="caption" color="textMuted">
          AI can be wrong, and codes vary by make. Check your service manual before buying parts.
        </Text>
      </Column>
    </>
  );
}

export function CodeCard({ reading }: { reading: DtcReading }) {
  const explanation = CODE_TABLE[reading.code];
  return (
    <Card>
      <Column gap="sm" padding="lg">
        <Row justify="space-between" gap="sm">
          <Text variant="figure" color="accent" selectable>
            {reading.code}
          </Text>
          {explanation ? (
            <Badge {...URGENCY_BADGES[explanation.urgency]} />
          ) : (
            <Badge label="AI-generated" tone="accent" icon="sparkles" />
          )}
        </Row>
        <Text role="heading" variant="section">
          {formatCodeTitle(reading.description)}
        </Text>
        {explanation ? (
          <BundledExplanation explanation={explanation} />
        ) : (
          <AiExplanation code={reading.code} />
        )}
      </Column>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  footer: {
    marginTop: spacing.xs,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  bullet: {
    width: 5,
    height: 5,
    marginTop: spacing.sm,
    borderRadius: radius.round,
    backgroundColor: colors.accent,
  },
}));
