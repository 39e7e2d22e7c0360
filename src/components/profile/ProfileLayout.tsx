import { useState, type ReactNode } from 'react';
import { RefreshControl, ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { createThemedStyles, spacing } from '../../theme';
import { LiveryBanner } from '../premium/LiveryBanner';
import { BackButton, Column, LightStatusBar, Row, Screen, Text } from '../ui';

/** Below the status bar. */
const BANNER_HEIGHT = 122;
/** The scroll offset at which the avatar reaches the header's buttons. */
const COLLAPSE_OFFSET = 24;

interface ProfileLayoutProps {
  title: string;
  liveryId: string | null;
  hasBackButton?: boolean;
  renderActions?(variant: 'overlay' | 'neutral'): ReactNode;
  onRefresh(): unknown;
  children: ReactNode;
}

/** A scrolling livery under a header that becomes opaque and shows `title` once it is scrolled. */
export function ProfileLayout({
  title,
  liveryId,
  hasBackButton,
  renderActions,
  onRefresh,
  children,
}: ProfileLayoutProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const refreshProps = usePullToRefresh(onRefresh);
  const [isCollapsed, setIsCollapsed] = useState(false);
  const buttonVariant = isCollapsed ? 'neutral' : 'overlay';

  return (
    <Screen isFullBleed>
      {!isCollapsed && <LightStatusBar />}
      <Row
        gap="sm"
        style={[
          styles.header,
          isCollapsed && styles.collapsedHeader,
          { paddingTop: insets.top + spacing.sm },
        ]}
      >
        {hasBackButton && <BackButton variant={buttonVariant} />}
        <Column flex>
          {isCollapsed && (
            <Text variant="section" numberOfLines={1}>
              {title}
            </Text>
          )}
        </Column>
        {renderActions?.(buttonVariant)}
      </Row>
      <ScrollView
        scrollEventThrottle={16}
        onScroll={event => setIsCollapsed(event.nativeEvent.contentOffset.y > COLLAPSE_OFFSET)}
        refreshControl={<RefreshControl {...refreshProps} progressViewOffset={insets.top} />}
        contentContainerStyle={{ paddingBottom: insets.bottom + spacing.lg }}
      >
        <LiveryBanner liveryId={liveryId} height={insets.top + BANNER_HEIGHT} />
        <Column gap="lg">{children}</Column>
      </ScrollView>
    </Screen>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: {
    position: 'absolute',
    zIndex: 1,
    top: 0,
    left: 0,
    right: 0,
    paddingLeft: spacing.lg,
    paddingRight: spacing.lg,
    paddingBottom: spacing.sm,
    pointerEvents: 'box-none',
  },
  collapsedHeader: {
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.background,
    pointerEvents: 'auto',
  },
}));
