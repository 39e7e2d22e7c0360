import { useNavigation } from '@react-navigation/native';
import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import { Chip, type MenuItem } from '../ui';

export function ProfileShortcuts() {
  const { navigate } = useNavigation();
  const shortcuts: MenuItem[] = [
    { label: 'Collection', icon: 'albums', onPress: () => navigate('Collection', {}) },
    { label: 'Livery', icon: 'color-palette', onPress: () => navigate('LiveryPicker') },
    { label: 'Find people', icon: 'search', onPress: () => navigate('PeopleSearch') },
    { label: 'My meets', icon: 'calendar', onPress: () => navigate('MyMeets') },
    { label: 'Clubs', icon: 'people', onPress: () => navigate('Clubs') },
    { label: 'Spot a car', icon: 'camera', onPress: () => navigate('SpotCamera') },
    { label: 'Leaderboard', icon: 'trophy', onPress: () => navigate('Leaderboard') },
  ];
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.list}
      contentContainerStyle={styles.content}
    >
      {shortcuts.map(shortcut => (
        <Chip key={shortcut.label} {...shortcut} iconColor="accent" />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  list: { marginVertical: -spacing.md },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: 6 },
});
