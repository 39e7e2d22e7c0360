import { View } from 'react-native';
import type { Attendee } from '../../services/api/generated/endpoints';
import { createThemedStyles } from '../../theme';
import { formatCarTitle } from '../../utils/carName';
import { CarImage } from '../garage/CarImage';
import { Avatar, Card, Column, IconCircle, Text } from '../ui';

export const ATTENDEE_CARD_WIDTH = 150;
const IMAGE_HEIGHT = 84;

export function AttendeeCard({ attendee: { user, car } }: { attendee: Attendee }) {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      {car ? (
        <CarImage car={car} height={IMAGE_HEIGHT} />
      ) : (
        <View style={styles.portrait}>
          {user ? (
            <Avatar name={user.displayName} imageUrl={user.avatarUrl} size={52} />
          ) : (
            <IconCircle name="lock-closed" color="textMuted" size={52} />
          )}
        </View>
      )}
      <Column padding="sm">
        <Text variant="label" numberOfLines={1}>
          {car ? formatCarTitle(car) : (user?.displayName ?? 'Private member')}
        </Text>
        <Text variant="caption" color="textMuted" numberOfLines={1}>
          {user ? `@${user.handle}` : 'Followers only'}
        </Text>
      </Column>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { width: ATTENDEE_CARD_WIDTH },
  portrait: {
    height: IMAGE_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surfaceMuted,
  },
}));
