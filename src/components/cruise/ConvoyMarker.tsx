import { View } from 'react-native';
import { useServices } from '../../platform/services';
import type { ConvoyMember } from '../../services/cruise/convoy';
import { describeMember } from '../../services/cruise/convoyText';
import { applyOpacity, createThemedStyles, radius, spacing, useTheme } from '../../theme';
import { CRUISE_ROLES, INACTIVE_MEMBER_FILL } from '../../theme/cruise';
import { joinDetails } from '../../utils/text';
import { Column, Text } from '../ui';
import { CONVOY_AVATAR_SIZE, ConvoyAvatar } from './ConvoyAvatar';

const MARKER_HEIGHT = 52;
/** The avatar stays centered on the position, so the badge's width is reserved on both sides. */
const BADGED_MARKER_WIDTH = 176;
const Z_INDEXES = { member: 1, sweep: 2, lead: 3, me: 4 };

export function ConvoyMarker({ member }: { member: ConvoyMember }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { MapMarker } = useServices().map;
  const { coordinates, isMe, isSignalLost } = member;
  const role = CRUISE_ROLES[member.role];

  return (
    coordinates && (
      <MapMarker
        coordinates={coordinates}
        label={joinDetails(isMe ? 'You' : member.name, describeMember(member))}
        width={role ? BADGED_MARKER_WIDTH : MARKER_HEIGHT}
        height={MARKER_HEIGHT}
        anchor="center"
        zIndex={Z_INDEXES[isMe ? 'me' : member.role]}
        contentKey={`${member.user.displayName} ${member.role} ${member.joinIndex} ${isSignalLost}`}
      >
        <Column flex align="center" justify="center">
          <View style={isMe && !isSignalLost && styles.halo}>
            <View style={styles.ring}>
              <ConvoyAvatar member={member} />
            </View>
          </View>
          {role && (
            <View
              style={[
                styles.badge,
                { backgroundColor: isSignalLost ? INACTIVE_MEMBER_FILL : colors[role.fill] },
              ]}
            >
              <Text
                variant="overline"
                color={isSignalLost ? 'onPrimary' : 'onBrightFill'}
                allowFontScaling={false}
              >
                {role.label}
              </Text>
            </View>
          )}
        </Column>
      </MapMarker>
    )
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  halo: {
    padding: 7,
    borderRadius: radius.round,
    backgroundColor: applyOpacity(colors.userLocation, 0.35),
  },
  ring: { borderRadius: radius.round, borderWidth: 2, borderColor: colors.onPrimary },
  badge: {
    position: 'absolute',
    left: (BADGED_MARKER_WIDTH + CONVOY_AVATAR_SIZE) / 2 + spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radius.badge,
  },
}));
