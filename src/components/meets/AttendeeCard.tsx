import { useNavigation } from '@react-navigation/native';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import type { Attendee } from '../../services/api/generated/endpoints';
import { createThemedStyles, radius, spacing, useTheme } from '../../theme';
import { formatCarTitle } from '../../utils/carName';
import { formatCount, joinDetails } from '../../utils/text';
import { CarSilhouette } from '../artwork/CarArtwork';
import { Glow } from '../artwork/Gradients';
import { CarImage } from '../garage/CarImage';
import { Avatar, Card, Column, Icon, Text } from '../ui';

interface AttendeeCardProps {
  attendee: Attendee;
  imageHeight: number;
  /** Follows the handle, as in "5 min". */
  note?: string;
  style?: StyleProp<ViewStyle>;
}

function AttendeeImage({ attendee: { user, car }, imageHeight }: AttendeeCardProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  if (car) {
    return (
      <View>
        <CarImage car={car} height={imageHeight} />
        {car.modCount > 0 && (
          <View style={styles.modCount}>
            <Text variant="tiny" color="onMedia">
              {formatCount(car.modCount, 'mod')}
            </Text>
          </View>
        )}
      </View>
    );
  }
  return (
    <View style={[styles.backdrop, { height: imageHeight }]}>
      <Glow color={colors.artworkGlow} />
      {user ? (
        <Avatar name={user.displayName} imageUrl={user.avatarUrl} size={imageHeight * 0.64} />
      ) : (
        <>
          <CarSilhouette bodyStyle="coupe" paint={colors.textMuted} width="86%" />
          <View style={styles.lock}>
            <Icon name="lock-closed" size={16} color="surface" />
          </View>
        </>
      )}
    </View>
  );
}

/** Opens the attendee's build, or their profile if they bring no car. A private member opens nothing. */
export function AttendeeCard({ attendee, imageHeight, note, style }: AttendeeCardProps) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { user, car } = attendee;

  function openAttendee(): void {
    if (car) {
      navigation.navigate('CarDetail', { carId: car.id });
    } else if (user) {
      navigation.navigate('UserProfile', { userId: user.id });
    }
  }

  return (
    <Card onPress={user ? openAttendee : undefined} style={style}>
      <AttendeeImage attendee={attendee} imageHeight={imageHeight} />
      <Column style={styles.caption}>
        <Text variant="label" numberOfLines={1}>
          {car ? formatCarTitle(car) : (user?.displayName ?? 'Private member')}
        </Text>
        <Text variant="caption" color="textMuted" numberOfLines={1}>
          {user ? joinDetails(`@${user.handle}`, note) : 'Followers only'}
        </Text>
      </Column>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  backdrop: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.artworkBackdrop,
  },
  lock: { position: 'absolute', paddingTop: spacing.sm },
  modCount: {
    position: 'absolute',
    top: 6,
    left: 6,
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: radius.round,
    backgroundColor: colors.scrim,
  },
  caption: { paddingHorizontal: 10, paddingVertical: spacing.sm },
}));
