import { memo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { useServices } from '../../platform/services';
import type { Cruise } from '../../services/api/generated/endpoints';
import { radius, spacing } from '../../theme';
import { QR_COLORS } from '../../theme/cruise';
import { buildAppLink } from '../../utils/appLinks';
import { Button, Card, Column, Row, Text, useToast } from '../ui';

const NARROW_WINDOW_WIDTH = 375;

/** Memoized, because the live view renders every second and the QR code is a long SVG path. */
export const InviteCard = memo(function InviteCardContent({ cruise }: { cruise: Cruise }) {
  const { links } = useServices();
  const { showError } = useToast();
  const isNarrow = useWindowDimensions().width < NARROW_WINDOW_WIDTH;
  const { name, inviteCode } = cruise;
  const link = buildAppLink(`join/${inviteCode}`);

  return (
    <Card>
      <Row gap="md" padding="lg" justify="space-between" style={styles.content}>
        <Column gap="sm">
          <View>
            <Text variant="overline" color="textMuted">
              Invite code
            </Text>
            <Text
              variant="figureLarge"
              selectable
              style={isNarrow ? styles.narrowCode : styles.code}
            >
              {inviteCode}
            </Text>
          </View>
          <Button
            variant="secondary"
            isCompact
            icon="share-outline"
            label="Share link"
            onPress={() =>
              links
                .shareText(`Join "${name}" on Hoodpin with the code ${inviteCode}: ${link}`)
                .catch(showError)
            }
            style={styles.shareButton}
          />
        </Column>
        <View accessible role="img" aria-label="QR code of the invite link" style={styles.qrCode}>
          <QRCode value={link} size={isNarrow ? 92 : 112} {...QR_COLORS} />
        </View>
      </Row>
    </Card>
  );
});

const styles = StyleSheet.create({
  // With wide letters or large text, the QR code moves down so that the code is never cut.
  content: { flexWrap: 'wrap' },
  code: { letterSpacing: 2 },
  narrowCode: { fontSize: 32, lineHeight: 40, letterSpacing: 1 },
  shareButton: { alignSelf: 'flex-start' },
  qrCode: {
    padding: spacing.md,
    borderRadius: radius.field,
    backgroundColor: QR_COLORS.backgroundColor,
  },
});
