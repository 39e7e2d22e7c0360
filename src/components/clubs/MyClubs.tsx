import { useNavigation } from '@react-navigation/native';
import { ScrollView, StyleSheet } from 'react-native';
import { useMyClubs } from '../../hooks/clubs/useMyClubs';
import type { Club } from '../../services/api/generated/endpoints';
import { spacing } from '../../theme';
import { formatCount } from '../../utils/text';
import { Card, Column, Text } from '../ui';
import { ClubCover } from './ClubCover';
import { formatClubDetails } from './clubDetails';

function getPendingNote({ membership, requestCount }: Club): string | undefined {
  if (membership === 'pending') {
    return 'Request sent';
  }
  return requestCount > 0 ? `${formatCount(requestCount, 'request')} to join` : undefined;
}

function ClubTile({ club }: { club: Club }) {
  const navigation = useNavigation();
  const pendingNote = getPendingNote(club);
  return (
    <Card
      onPress={() => navigation.navigate('ClubDetail', { clubId: club.id })}
      style={styles.tile}
    >
      <ClubCover clubId={club.id} />
      <Column padding="md">
        <Text variant="label" numberOfLines={1}>
          {club.name}
        </Text>
        <Text variant="caption" color={pendingNote ? 'accent' : 'textMuted'} numberOfLines={1}>
          {pendingNote ?? formatClubDetails(club)}
        </Text>
      </Column>
    </Card>
  );
}

/** The user's clubs, in a row that scrolls from edge to edge. Renders nothing without any. */
export function MyClubs() {
  const clubs = useMyClubs();
  if (clubs.length === 0) {
    return null;
  }
  return (
    <Column>
      <Text role="heading" variant="section">
        Your clubs
      </Text>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.scrollView}
        contentContainerStyle={styles.content}
      >
        {clubs.map(club => (
          <ClubTile key={club.id} club={club} />
        ))}
      </ScrollView>
    </Column>
  );
}

const styles = StyleSheet.create({
  tile: { width: 164 },
  scrollView: { marginHorizontal: -spacing.lg },
  content: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.xl,
  },
});
