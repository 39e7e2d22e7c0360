import { StyleSheet } from 'react-native';
import type { ConvoyMember } from '../../services/cruise/convoy';
import { radius } from '../../theme';
import { INACTIVE_MEMBER_FILL, MEMBER_FILLS, OWN_MEMBER_FILL } from '../../theme/cruise';
import { getInitials } from '../../utils/text';
import { Column, Text } from '../ui';

export const CONVOY_AVATAR_SIZE = 32;

/** By join order, because Avatar's colors by name often repeat within a few cars. */
function getMemberFill({
  coordinates,
  isSignalLost,
  isMe,
  joinIndex,
}: ConvoyMember): string | undefined {
  if (!coordinates || isSignalLost) {
    return INACTIVE_MEMBER_FILL;
  }
  return isMe ? OWN_MEMBER_FILL : MEMBER_FILLS[joinIndex % MEMBER_FILLS.length];
}

/** It shows no photo, because Android draws a marker before one loads. */
export function ConvoyAvatar({ member }: { member: ConvoyMember }) {
  return (
    <Column
      align="center"
      justify="center"
      style={[styles.avatar, { backgroundColor: getMemberFill(member) }]}
      aria-hidden
    >
      <Text variant="label" color="onPrimary" allowFontScaling={false}>
        {getInitials(member.user.displayName)}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  avatar: { width: CONVOY_AVATAR_SIZE, height: CONVOY_AVATAR_SIZE, borderRadius: radius.round },
});
