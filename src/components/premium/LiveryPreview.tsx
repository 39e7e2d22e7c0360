import { View } from 'react-native';
import type { LiveryId, Me } from '../../services/api/generated/endpoints';
import { createThemedStyles, radius, spacing } from '../../theme';
import { Avatar, Card, Column, Row, Text } from '../ui';
import { LiveryBanner } from './LiveryBanner';

interface LiveryPreviewProps {
  me: Me;
  liveryId: LiveryId | null;
  bannerHeight: number;
}

/** The top of the member's profile, as it would look in the livery. */
export function LiveryPreview({ me, liveryId, bannerHeight }: LiveryPreviewProps) {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      <LiveryBanner liveryId={liveryId} height={bannerHeight} />
      <Row gap="sm" align="flex-end" style={styles.identity}>
        <View style={styles.avatarRing}>
          <Avatar name={me.displayName} imageUrl={me.avatarUrl} size={64} />
        </View>
        <Column flex>
          <Text variant="section" numberOfLines={1}>
            {me.displayName}
          </Text>
          <Text variant="caption" color="textMuted" numberOfLines={1}>
            @{me.handle}
          </Text>
        </Column>
      </Row>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { marginHorizontal: spacing.lg, marginBottom: spacing.sm },
  identity: { marginTop: -24, paddingHorizontal: spacing.md, paddingBottom: spacing.md },
  avatarRing: { padding: 3, borderRadius: radius.round, backgroundColor: colors.surface },
}));
