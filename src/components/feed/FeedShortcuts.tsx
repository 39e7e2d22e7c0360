import { useNavigation } from '@react-navigation/native';
import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import { Chip } from '../ui';

const SHORTCUTS = [
  { screen: 'Clubs', label: 'Clubs', icon: 'people' },
  { screen: 'SpotCamera', label: 'Spot a car', icon: 'camera' },
  { screen: 'Leaderboard', label: 'Leaderboard', icon: 'trophy' },
] as const;

export function FeedShortcuts() {
  const navigation = useNavigation();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      {SHORTCUTS.map(({ screen, label, icon }) => (
        <Chip
          key={screen}
          label={label}
          icon={icon}
          iconColor="accent"
          onPress={() => navigation.navigate(screen)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // Cancels the list's padding, so that the chips scroll from edge to edge.
  scrollView: { marginHorizontal: -spacing.lg, marginTop: -spacing.sm },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
