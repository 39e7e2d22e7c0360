import { useState, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import { useServices } from '../../platform/services';
import { createThemedStyles, radius, size, spacing, useTheme } from '../../theme';
import { createRegion, type Coordinates, type MapRegion } from '../../utils/geo';
import { Button, Card, Field, Icon, Row, Sheet, Text } from '../ui';
import { StillMap } from './StillMap';
import { UserLocationMarker } from './UserLocationMarker';

interface PointPickerProps {
  value: Coordinates | undefined;
  /** Where the map opens while there is no `value`. */
  initialRegion: MapRegion;
  renderMarker(coordinates: Coordinates): ReactNode;
  onChange(coordinates: Coordinates): void;
}

/** Holds the tapped point until it is confirmed, so that dismissing the sheet changes nothing. */
function PointPicker({ value, initialRegion, renderMarker, onChange }: PointPickerProps) {
  const styles = useStyles();
  const { MapView } = useServices().map;
  const { isDark } = useTheme();
  const [point, setPoint] = useState(value);
  return (
    <>
      <View style={styles.pickerMap}>
        <MapView initialRegion={initialRegion} isDark={isDark} onPress={setPoint}>
          <UserLocationMarker />
          {point && renderMarker(point)}
        </MapView>
      </View>
      <Button label="Use this place" disabled={!point} onPress={() => point && onChange(point)} />
    </>
  );
}

interface MapPointFieldProps extends PointPickerProps {
  label: string;
  hint?: string;
  error?: string;
  pickerTitle: string;
  /** The span of the map around `value`. */
  spanDegrees: number;
  height: number;
}

/** A form field whose value is a point tapped on the map. */
export function MapPointField({
  value,
  initialRegion,
  spanDegrees,
  height,
  pickerTitle,
  renderMarker,
  onChange,
  ...fieldProps
}: MapPointFieldProps) {
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  const region = value ? createRegion(value, spanDegrees) : initialRegion;
  const actionLabel = value ? 'Move the pin' : 'Pick on the map';

  function openPicker(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function confirmPoint(coordinates: Coordinates): void {
    setIsOpen(false);
    onChange(coordinates);
  }

  return (
    <>
      <Field {...fieldProps}>
        <Card
          label={`${fieldProps.label}: ${actionLabel}`}
          onPress={openPicker}
          style={Boolean(fieldProps.error) && styles.invalidCard}
        >
          <StillMap region={region} height={height}>
            {value && renderMarker(value)}
          </StillMap>
          <View style={[styles.overlay, value ? styles.cornerOverlay : styles.centerOverlay]}>
            <Row gap="xs" style={styles.action}>
              <Icon name="location" size={15} color="accent" />
              <Text variant="label">{actionLabel}</Text>
            </Row>
          </View>
        </Card>
      </Field>
      <Sheet isOpen={isOpen} title={pickerTitle} onClose={() => setIsOpen(false)}>
        <PointPicker
          value={value}
          initialRegion={region}
          renderMarker={renderMarker}
          onChange={confirmPoint}
        />
      </Sheet>
    </>
  );
}

const useStyles = createThemedStyles(({ colors, floatingShadow }) => ({
  pickerMap: { height: 520, flexShrink: 1, borderRadius: radius.card, overflow: 'hidden' },
  invalidCard: { borderWidth: 1, borderColor: colors.danger },
  overlay: { position: 'absolute', inset: 0, padding: spacing.sm },
  centerOverlay: { alignItems: 'center', justifyContent: 'center' },
  cornerOverlay: { alignItems: 'flex-end', justifyContent: 'flex-end' },
  action: {
    ...floatingShadow,
    minHeight: size.chip,
    paddingHorizontal: spacing.md,
    borderRadius: radius.round,
    backgroundColor: colors.surfaceRaised,
  },
}));
