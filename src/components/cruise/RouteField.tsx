import { useState } from 'react';
import { Keyboard, useWindowDimensions } from 'react-native';
import type { Coordinates } from '../../utils/geo';
import { Button, Card, EmptyState, Field, Row } from '../ui';
import { RouteEditor } from './RouteEditor';
import { RouteMap } from './RouteMap';
import { RouteStats } from './RouteStats';

const MAP_HEIGHT_RATIO = 0.34;

interface RouteFieldProps {
  value: Coordinates[];
  error?: string;
  onChange(route: Coordinates[]): void;
}

export function RouteField({ value, error, onChange }: RouteFieldProps) {
  const mapHeight = useWindowDimensions().height * MAP_HEIGHT_RATIO;
  // The form gets the route when the editor closes, so that its still map is not rebuilt on each tap.
  const [draftRoute, setDraftRoute] = useState<Coordinates[] | null>(null);

  function openEditor(): void {
    Keyboard.dismiss();
    setDraftRoute(value);
  }

  return (
    <Field label="Route" error={error} hint="Next, you get a code to invite other drivers.">
      <Card>
        {value.length === 0 ? (
          <EmptyState
            icon="map-outline"
            title="Where are you driving?"
            message="Tap the start, each turn and the destination on the map."
            action={{ label: 'Draw the route', icon: 'pencil', onPress: openEditor }}
          />
        ) : (
          <>
            <RouteMap route={value} height={mapHeight} />
            <Row gap="md" padding="md">
              <RouteStats route={value} />
              <Button
                variant="secondary"
                isCompact
                icon="pencil"
                label="Edit"
                aria-label="Edit route"
                onPress={openEditor}
              />
            </Row>
          </>
        )}
      </Card>
      {draftRoute && (
        <RouteEditor
          route={draftRoute}
          onChange={setDraftRoute}
          onClose={() => {
            onChange(draftRoute);
            setDraftRoute(null);
          }}
        />
      )}
    </Field>
  );
}
