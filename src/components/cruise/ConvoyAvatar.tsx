import { StyleSheet } from 'react-native';
import type { ConvoyMember } from '../../services/cruise/convoy';
import { radius } from '../../theme';
import { INACTIVE_MEMBER_FILL } from '../../theme/cruise';
import { getInitials } from '../../utils/text';
import { Avatar, Column, Text } from '../ui';

export const CONVOY_AVATAR_SIZE = 32;

/** Grey without a live position. It shows no photo, because Android draws a marker before one loads. */
export function ConvoyAvatar({ member }: { member: ConvoyMember }) {
  const { displayName } = member.user;
  if (member.coordinates && !member.isSignalLost) {
    return <Avatar name={displayName} size={CONVOY_AVATAR_SIZE} />;
  }
  return (
    <Column align="center" justify="center" style={styles.inactive} aria-hidden>
      <Text variant="tiny" color="onPrimary" allowFontScaling={false}>
        {getInitials(displayName)}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  inactive: {
    width: CONVOY_AVATAR_SIZE,
    height: CONVOY_AVATAR_SIZE,
    borderRadius: radius.round,
    backgroundColor: INACTIVE_MEMBER_FILL,
  },
});
