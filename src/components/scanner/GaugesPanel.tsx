import type { ConnectedAdapter } from '../../hooks/scanner/useAdapterConnection';
import { useGaugeValues } from '../../hooks/scanner/useGaugeValues';
import { useKeepAwake } from '../../hooks/useKeepAwake';
import { useUnits } from '../../hooks/usePreferences';
import { getDeviceName } from '../../services/obd/adapters';
import { buildGaugeReadouts } from '../../services/obd/gaugeReadouts';
import { Button, Column, Icon, Row, ScrollContent, Text } from '../ui';
import { BatteryCard } from './BatteryCard';
import { GaugeCard } from './GaugeCard';
import { Tachometer } from './Tachometer';

interface GaugesPanelProps {
  adapter: ConnectedAdapter;
  onDisconnect(): void;
}

export function GaugesPanel({ adapter, onDisconnect }: GaugesPanelProps) {
  useKeepAwake();
  const values = useGaugeValues(adapter);
  const { rpm, speed, boost, coolant, throttle, battery } = buildGaugeReadouts(
    values ?? {},
    useUnits(),
  );
  const isLoading = values === null;

  return (
    <ScrollContent>
      <Tachometer readout={rpm} />
      <Column gap="md">
        <Row gap="md" align="stretch">
          <GaugeCard name="speed" label="Speed" readout={speed} isLoading={isLoading} />
          <GaugeCard name="boost" label="Boost" readout={boost} isLoading={isLoading} />
        </Row>
        <Row gap="md" align="stretch">
          <GaugeCard name="coolant" label="Coolant" readout={coolant} isLoading={isLoading} />
          <GaugeCard name="throttle" label="Throttle" readout={throttle} isLoading={isLoading} />
        </Row>
        <Column>
          <BatteryCard readout={battery} />
          <Row justify="center" gap="xs">
            <Icon name="bluetooth" size={15} color="textMuted" />
            <Text variant="caption" color="textMuted" numberOfLines={1}>
              Connected to {getDeviceName(adapter.device)} ·
            </Text>
            <Button variant="link" isCompact label="Disconnect" onPress={onDisconnect} />
          </Row>
        </Column>
      </Column>
    </ScrollContent>
  );
}
