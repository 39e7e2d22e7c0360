import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Profile } from '../../services/api/generated/endpoints';
import { createThemedStyles, radius, spacing } from '../../theme';
import { joinDetails } from '../../utils/text';
import { Avatar, Badge, Column, PressableScale, Row, Skeleton, Text } from '../ui';

const AVATAR_SIZE = 88;

interface ProfileIdentityProps {
  user: Pick<
    Profile,
    'displayName' | 'avatarUrl' | 'bio' | 'homeCity' | 'isPrivate' | 'isPremium'
  > & {
    handle: string | null;
  };
  isFollowingMe?: boolean;
  actions: ReactNode;
}

export function ProfileIdentity({ user, isFollowingMe, actions }: ProfileIdentityProps) {
  const { displayName, avatarUrl } = user;
  const styles = useStyles();
  const navigation = useNavigation();
  const avatar = <Avatar name={displayName} imageUrl={avatarUrl} size={AVATAR_SIZE} />;

  return (
    <Column gap="sm" paddingHorizontal="lg">
      <Row align="flex-start" justify="space-between">
        <View style={styles.avatarRing}>
          {avatarUrl ? (
            <PressableScale
              aria-label="Profile photo"
              onPress={() => navigation.navigate('PhotoViewer', { sources: [avatarUrl], index: 0 })}
            >
              {avatar}
            </PressableScale>
          ) : (
            avatar
          )}
        </View>
        <Row gap="sm" style={styles.actions}>
          {actions}
        </Row>
      </Row>
      <View>
        <Row style={styles.nameRow}>
          <Text role="heading" variant="heading" numberOfLines={2}>
            {displayName}
          </Text>
          {user.isPremium && <Badge label="Premium" tone="premium" isUppercase />}
          {user.isPrivate && <Badge label="Private" icon="lock-closed" />}
        </Row>
        <Text color="textMuted">
          {joinDetails(`@${user.handle}`, user.homeCity, isFollowingMe && 'Follows you')}
        </Text>
      </View>
      {user.bio ? <Text>{user.bio}</Text> : null}
    </Column>
  );
}

export function ProfileSkeleton() {
  const styles = useStyles();
  return (
    <Column
      accessible
      role="progressbar"
      aria-label="Loading"
      align="flex-start"
      gap="md"
      paddingHorizontal="lg"
    >
      <View style={styles.avatarRing}>
        <Skeleton width={AVATAR_SIZE} height={AVATAR_SIZE} borderRadius={radius.round} />
      </View>
      <Skeleton width="45%" height={24} />
      <Skeleton width="35%" height={14} />
      <Skeleton width="80%" height={14} />
      <Skeleton height={70} borderRadius={radius.card} />
      <Skeleton height={170} borderRadius={radius.card} />
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  avatarRing: {
    marginTop: -AVATAR_SIZE / 2,
    marginLeft: -spacing.xs,
    padding: spacing.xs,
    borderRadius: radius.round,
    backgroundColor: colors.background,
  },
  actions: { marginTop: spacing.md },
  nameRow: { flexWrap: 'wrap', columnGap: spacing.sm },
}));
