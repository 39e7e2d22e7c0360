import { useState } from 'react';
import { Modal, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useRuntime } from '../../hooks/useRuntime';
import { LIMITS } from '../../services/api/generated/limits';
import { isLoopRoute } from '../../services/cruise/routeGeometry';
import { getUserRegion } from '../../store/userRegion';
import { createThemedStyles, radius, spacing, useTheme } from '../../theme';
import { getEnclosingRegion, type Coordinates } from '../../utils/geo';
import { UserLocationMarker } from '../map/UserLocationMarker';
import { Button, Row, Screen, Text } from '../ui';
import { RouteOverlay } from './RouteOverlay';
import { RouteStats } from './RouteStats';

interface RouteEditorProps {
  route: Coordinates[];
  onChange(route: Coordinates[]): void;
  onClose(): void;
}

const TOOL_PROPS = { variant: 'neutral', isCompact: true, flex: true } as const;

function getHint(pointCount: number): { title: string; message: string } {
  if (pointCount === 0) {
    return { title: 'Tap the start', message: 'Where does everyone meet?' };
  }
  if (pointCount >= LIMITS.routePointCount) {
    return {
      title: `A route takes up to ${LIMITS.routePointCount} points`,
      message: 'Tap a point to remove it.',
    };
  }
  return { title: 'Tap each turn, then the destination', message: 'Tap a point to remove it.' };
}

/** A full-screen map on which each tap extends the route. */
export function RouteEditor({ route, onChange, onClose }: RouteEditorProps) {
  const styles = useStyles();
  const { isDark } = useTheme();
  const insets = useSafeAreaInsets();
  const { store, services } = useRuntime();
  const { MapView } = services.map;
  const [initialRegion] = useState(() =>
    route.length > 0 ? getEnclosingRegion(route) : getUserRegion(store.getState()),
  );
  const [[previousRoute, ...olderRoutes], setHistory] = useState<Coordinates[][]>([]);
  const hint = getHint(route.length);
  const isFull = route.length >= LIMITS.routePointCount;

  function editRoute(editedRoute: Coordinates[]): void {
    services.haptics.playPattern('selection');
    setHistory(history => [route, ...history]);
    onChange(editedRoute);
  }

  function undoEdit(): void {
    setHistory(olderRoutes);
    onChange(previousRoute ?? route);
  }

  return (
    <Modal
      animationType="slide"
      statusBarTranslucent
      navigationBarTranslucent
      aria-label="Route editor"
      onRequestClose={onClose}
    >
      <Screen
        isFullBleed
        footer={
          <>
            <Row gap="sm">
              <Button
                {...TOOL_PROPS}
                icon="arrow-undo"
                label="Undo"
                disabled={!previousRoute}
                onPress={undoEdit}
              />
              <Button
                {...TOOL_PROPS}
                icon="repeat"
                label="Loop"
                accessibilityHint="Ends the route at its start"
                disabled={route.length < 2 || isFull || isLoopRoute(route)}
                onPress={() => editRoute([...route, ...route.slice(0, 1)])}
              />
              <Button
                {...TOOL_PROPS}
                icon="trash-outline"
                label="Clear"
                disabled={route.length === 0}
                onPress={() => editRoute([])}
              />
            </Row>
            <Row gap="lg">
              <RouteStats route={route} />
              <Button label="Done" onPress={onClose} />
            </Row>
          </>
        }
      >
        <MapView
          initialRegion={initialRegion}
          isDark={isDark}
          onPress={isFull ? undefined : point => editRoute([...route, point])}
        >
          <UserLocationMarker />
          <RouteOverlay
            route={route}
            onPointPress={pressedIndex =>
              editRoute(route.filter((_, index) => index !== pressedIndex))
            }
          />
        </MapView>
        <View style={[styles.hint, { marginTop: insets.top + spacing.sm }]}>
          <Text role="heading" variant="bodyStrong" align="center">
            {hint.title}
          </Text>
          <Text variant="caption" color="textMuted" align="center">
            {hint.message}
          </Text>
        </View>
      </Screen>
    </Modal>
  );
}

const useStyles = createThemedStyles(({ colors, floatingShadow }) => ({
  hint: {
    ...floatingShadow,
    alignSelf: 'center',
    marginHorizontal: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
    pointerEvents: 'none',
  },
}));
