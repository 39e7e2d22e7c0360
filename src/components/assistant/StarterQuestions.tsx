import { StyleSheet } from 'react-native';
import { usePremiumGate } from '../../hooks/premium/usePremiumGate';
import type { Car } from '../../services/api/generated/endpoints';
import { useTheme } from '../../theme';
import { CarArtwork } from '../artwork/CarArtwork';
import { Glow } from '../artwork/Gradients';
import { Column, ListRow, RowGroup, ScrollContent, Text, type IconName } from '../ui';

const QUESTIONS: { icon: IconName; text: string }[] = [
  { icon: 'sparkles', text: 'What should I do next?' },
  { icon: 'git-commit', text: 'How can it handle better?' },
  { icon: 'flash', text: 'How do I add power safely?' },
  { icon: 'flag', text: 'Get it ready for a track day' },
];

/** The empty state of a conversation. */
export function StarterQuestions({ car, onAsk }: { car: Car; onAsk(text: string): void }) {
  const { colors, isDark } = useTheme();
  const runWithPremium = usePremiumGate();
  return (
    <ScrollContent contentContainerStyle={styles.content}>
      <Column align="center" gap="sm">
        <Column justify="center" style={styles.artwork}>
          <Glow color={colors.primary} opacity={isDark ? 0.5 : 0.22} />
          <CarArtwork bodyStyle={car.bodyStyle} paint={car.paint} />
        </Column>
        <Text role="heading" variant="heading" align="center" numberOfLines={3}>
          Ask about your {car.model}
        </Text>
        <Text color="textMuted" align="center">
          Ideas that fit its mods and wishlist. AI can be wrong, so check fitment before you buy.
        </Text>
      </Column>
      <RowGroup>
        {QUESTIONS.map(({ icon, text }) => (
          <ListRow
            key={text}
            icon={icon}
            title={text}
            onPress={() => runWithPremium('assistant', () => onAsk(text))}
          />
        ))}
      </RowGroup>
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center' },
  artwork: { width: '80%', maxWidth: 300, aspectRatio: 2.1 },
});
