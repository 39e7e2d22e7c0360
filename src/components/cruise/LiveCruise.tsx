import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useConvoyCamera } from '../../hooks/cruise/useConvoyCamera';
import { useCruiseExit } from '../../hooks/cruise/useCruiseExit';
import { useKeepAwake } from '../../hooks/useKeepAwake';
import { useServices } from '../../platform/services';
import type { Convoy } from '../../services/cruise/convoy';
import { sharingChanged } from '../../store/cruise/cruiseSlice';
import { useAppDispatch } from '../../store/hooks';
import { createThemedStyles, size, spacing, useTheme } from '../../theme';
import { BackButton, Button, Column, IconButton, Row, Screen } from '../ui';
import { ConvoyMarker } from './ConvoyMarker';
import { ConvoySheet, getCollapsedSheetHeight } from './ConvoySheet';
import { GapCard } from './GapCard';
import { LocationPrompt } from './LocationPrompt';
import { RouteOverlay } from './RouteOverlay';

const CAMERA_BUTTONS = [
  { mode: 'convoy', icon: 'scan', label: 'Fit the convoy' },
  { mode: 'me', icon: 'navigate', label: 'Follow me' },
] as const;

function LiveActions({ convoy }: { convoy: Convoy }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const dispatch = useAppDispatch();
  const { confirmExit, isExiting } = useCruiseExit(convoy.cruise);
  const isPaused = convoy.me?.isPaused ?? false;
  return (
    <Row gap="md" style={[styles.actions, { paddingBottom: Math.max(insets.bottom, spacing.md) }]}>
      <Button
        variant={isPaused ? 'primary' : 'secondary'}
        icon={isPaused ? 'play' : 'pause'}
        label={isPaused ? 'Resume sharing' : 'Pause sharing'}
        onPress={() => dispatch(sharingChanged({ isPaused: !isPaused }))}
        style={styles.action}
      />
      <Button
        variant="danger"
        label="Leave"
        isLoading={isExiting}
        onPress={confirmExit}
        style={[styles.action, styles.leaveAction]}
      />
    </Row>
  );
}

/** The view that a driver reads: one large figure, large targets, nothing to type. */
export function LiveCruise({ convoy }: { convoy: Convoy }) {
  const styles = useStyles();
  const { isDark } = useTheme();
  const insets = useSafeAreaInsets();
  const { MapView } = useServices().map;
  const camera = useConvoyCamera(convoy);
  const [headerHeight, setHeaderHeight] = useState(0);
  const sheetHeight = getCollapsedSheetHeight(convoy.members.length, useWindowDimensions().height);
  // A fixed order, so that overtaking does not remove and reinsert native markers.
  const markerMembers = [...convoy.members].sort((a, b) => (a.userId < b.userId ? -1 : 1));

  useKeepAwake();

  return (
    <Screen isFullBleed>
      <Column flex style={styles.mapArea}>
        <MapView
          ref={camera.mapRef}
          initialRegion={camera.region}
          isDark={isDark}
          padding={{ top: headerHeight, bottom: sheetHeight }}
          onDrag={() => camera.setMode('manual')}
        >
          <RouteOverlay route={convoy.cruise.route} />
          {markerMembers.map(member => (
            <ConvoyMarker key={member.userId} member={member} />
          ))}
        </MapView>
        <Column
          gap="sm"
          paddingHorizontal="lg"
          style={{ paddingTop: insets.top + spacing.sm }}
          onLayout={event => setHeaderHeight(event.nativeEvent.layout.height)}
        >
          <GapCard convoy={convoy} />
          <LocationPrompt />
        </Column>
        <Row
          flex
          align="flex-start"
          justify="space-between"
          style={[styles.controls, { marginBottom: sheetHeight }]}
        >
          <BackButton variant="floating" />
          <Column gap="sm" style={styles.cameraButtons}>
            {CAMERA_BUTTONS.map(({ mode, icon, label }) => (
              <IconButton
                key={mode}
                role="radio"
                aria-checked={camera.mode === mode}
                variant={camera.mode === mode ? 'primary' : 'floating'}
                icon={icon}
                label={label}
                onPress={() => camera.setMode(mode)}
                style={styles.cameraButton}
              />
            ))}
          </Column>
        </Row>
        <ConvoySheet convoy={convoy} collapsedHeight={sheetHeight} />
      </Column>
      <LiveActions convoy={convoy} />
    </Screen>
  );
}

const useStyles = createThemedStyles(({ colors, floatingShadow }) => ({
  mapArea: { overflow: 'hidden' },
  controls: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    pointerEvents: 'box-none',
  },
  cameraButtons: { alignSelf: 'flex-end' },
  cameraButton: { ...floatingShadow, width: size.control, height: size.control },
  actions: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    backgroundColor: colors.surface,
  },
  action: { minHeight: 56, flexGrow: 1, flexShrink: 1, paddingHorizontal: spacing.sm },
  // Evens out the two widths while leaving the longer label on one line at 320 points.
  leaveAction: { flexGrow: 4 },
}));
