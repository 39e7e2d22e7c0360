import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../platform/services';
import type { MeetType } from '../../services/api/generated/endpoints';
import { radius, useTheme } from '../../theme';
import {
  createRegion,
  STREET_SPAN_DEGREES,
  type Coordinates,
  type MapRegion,
} from '../../utils/geo';
import { UserLocationMarker } from '../map/UserLocationMarker';
import { Button, Card, Field, SelectField, Sheet } from '../ui';
import { MeetMarker } from './MeetMarker';
import { MeetPlaceMap } from './MeetPlaceMap';

interface PlaceFieldProps {
  value: Coordinates | undefined;
  type: MeetType;
  initialRegion: MapRegion;
  error?: string;
  onChange(coordinates: Coordinates): void;
}

export function PlaceField({ value, type, initialRegion, error, onChange }: PlaceFieldProps) {
  const { MapView } = useServices().map;
  const { isDark } = useTheme();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      {value ? (
        <Field label="Place" hint="Tap the map to move the pin.">
          <Card label="Change the place" onPress={() => setIsOpen(true)}>
            <MeetPlaceMap coordinates={value} type={type} height={132} />
          </Card>
        </Field>
      ) : (
        <SelectField
          label="Place"
          icon="map-outline"
          value={undefined}
          placeholder="Pick on the map"
          error={error}
          onPress={() => setIsOpen(true)}
        />
      )}
      <Sheet isOpen={isOpen} title="Tap where people should park" onClose={() => setIsOpen(false)}>
        <View style={styles.map}>
          <MapView
            initialRegion={value ? createRegion(value, STREET_SPAN_DEGREES) : initialRegion}
            isDark={isDark}
            onPress={onChange}
          >
            <UserLocationMarker />
            {value && <MeetMarker coordinates={value} type={type} label="Chosen place" />}
          </MapView>
        </View>
        <Button label="Use this place" disabled={!value} onPress={() => setIsOpen(false)} />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  map: { height: 520, flexShrink: 1, borderRadius: radius.card, overflow: 'hidden' },
});
