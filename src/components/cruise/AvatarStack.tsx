import { View } from 'react-native';
import type { UserSummary } from '../../services/api/generated/endpoints';
import { createThemedStyles, radius, spacing } from '../../theme';
import { formatCount } from '../../utils/text';
import { Avatar, Row, Text } from '../ui';

const MAX_AVATAR_COUNT = 4;

/** The first members' avatars, and the number of cars. */
export function AvatarStack({ users, count }: { users: UserSummary[]; count: number }) {
  const styles = useStyles();
  return (
    <Row>
      {users.slice(0, MAX_AVATAR_COUNT).map(user => (
        <View key={user.id} style={styles.avatar}>
          <Avatar name={user.displayName} imageUrl={user.avatarUrl} size={26} />
        </View>
      ))}
      <Text variant="caption" color="textMuted" numberOfLines={1} style={styles.count}>
        {formatCount(count, 'car')}
      </Text>
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  avatar: {
    marginLeft: -2,
    marginRight: -4,
    borderRadius: radius.round,
    borderWidth: 2,
    borderColor: colors.surface,
  },
  count: { marginLeft: spacing.sm },
}));
