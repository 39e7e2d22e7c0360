import { useState } from 'react';
import { useAdapterScan } from '../../hooks/scanner/useAdapterScan';
import type { BluetoothDevice } from '../../platform/bluetooth';
import { describeSignal, getDeviceName, isLikelyAdapter } from '../../services/obd/adapters';
import { formatCount } from '../../utils/text';
import {
  Banner,
  Button,
  Card,
  Column,
  ListRow,
  RowGroup,
  RowSkeletons,
  ScrollContent,
} from '../ui';
import { NoticeHeader } from './AdapterNotice';

interface AdapterListProps {
  onSelect(device: BluetoothDevice): void;
}

function DeviceGroup({
  title,
  devices,
  onSelect,
}: AdapterListProps & { title: string; devices: BluetoothDevice[] }) {
  return (
    <RowGroup title={title}>
      {devices.map(device => (
        <ListRow
          key={device.id}
          icon={isLikelyAdapter(device) ? 'hardware-chip' : 'bluetooth'}
          title={getDeviceName(device)}
          subtitle={describeSignal(device)}
          onPress={() => onSelect(device)}
        />
      ))}
    </RowGroup>
  );
}

/** An adapter with an unusual name is among these, so they are hidden but not dropped. */
function OtherDevices({ devices, onSelect }: AdapterListProps & { devices: BluetoothDevice[] }) {
  const [isExpanded, setIsExpanded] = useState(false);
  return isExpanded ? (
    <DeviceGroup title="Other devices" devices={devices} onSelect={onSelect} />
  ) : (
    <Button
      variant="link"
      isCompact
      label={`Show ${formatCount(devices.length, 'other device')}`}
      onPress={() => setIsExpanded(true)}
    />
  );
}

export function AdapterList({ onSelect }: AdapterListProps) {
  const { adapters, otherDevices, status, restartScan } = useAdapterScan();
  const isScanning = status === 'scanning';
  const hasAdapters = adapters.length > 0;

  return (
    <ScrollContent>
      {hasAdapters || isScanning ? (
        <NoticeHeader
          icon="bluetooth"
          isPulsing={isScanning}
          title={hasAdapters ? 'Choose your adapter' : 'Looking for adapters'}
          message="Plug it into the OBD2 port under the dashboard and turn the ignition on."
        />
      ) : (
        <NoticeHeader
          icon="search"
          title="No adapters found"
          message="Check that the adapter's light is on. It must be a Bluetooth LE model: Wi-Fi and older Bluetooth adapters won't show up."
        />
      )}
      {status === 'failed' && (
        <Banner message="The search stopped early. Turn Bluetooth off and on, then search again." />
      )}
      {hasAdapters && (
        <DeviceGroup title="Nearby adapters" devices={adapters} onSelect={onSelect} />
      )}
      {isScanning && !hasAdapters && (
        <Card>
          <Column padding="md">
            <RowSkeletons count={2} />
          </Column>
        </Card>
      )}
      {!isScanning && (
        <Button
          variant={hasAdapters ? 'secondary' : 'primary'}
          icon="refresh"
          label="Search again"
          onPress={restartScan}
        />
      )}
      {otherDevices.length > 0 && <OtherDevices devices={otherDevices} onSelect={onSelect} />}
    </ScrollContent>
  );
}
