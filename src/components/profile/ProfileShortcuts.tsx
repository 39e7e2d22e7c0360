import { useNavigation } from '@react-navigation/native';
import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import { Chip } from '../ui';

export function ProfileShortcuts() {
  const { navigate } = useNavigation();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.list}
      contentContainerStyle={styles.content}
    >
      <Chip icon="albums" label="Collection" onPress={() => navigate('Collection', {})} />
      <Chip icon="color-palette" label="Livery" onPress={() => navigate('LiveryPicker')} />
      <Chip icon="calendar" label="My meets" onPress={() => navigate('MyMeets')} />
      <Chip icon="people" label="Clubs" onPress={() => navigate('Clubs')} />
      <Chip icon="camera" label="Spot a car" onPress={() => navigate('SpotCamera')} />
      <Chip icon="trophy" label="Leaderboard" onPress={() => navigate('Leaderboard')} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  list: { marginVertical: -spacing.md },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: 6 },
});
