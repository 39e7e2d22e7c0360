import type { AdapterConnection } from '../../hooks/scanner/useAdapterConnection';
import type { BluetoothState } from '../../platform/bluetooth';
import { useServices } from '../../platform/services';
import { getDeviceName } from '../../services/obd/adapters';
import { Button } from '../ui';
import { AdapterList } from './AdapterList';
import { AdapterNotice } from './AdapterNotice';
import { BLUETOOTH_NOTICES, FAILURE_NOTICES } from './notices';

interface ConnectionPanelProps {
  bluetoothState: BluetoothState | null;
  connection: AdapterConnection;
}

/** Every state before an adapter is connected, and after it is lost. */
export function ConnectionPanel({ bluetoothState, connection }: ConnectionPanelProps) {
  const { links } = useServices();
  const { state, connectAdapter, disconnectAdapter } = connection;

  if (bluetoothState !== 'on') {
    return (
      <AdapterNotice {...BLUETOOTH_NOTICES[bluetoothState ?? 'checking']}>
        {bluetoothState === 'unauthorized' && (
          <Button
            icon="settings-outline"
            label="Open Settings"
            onPress={() => links.openSettings()}
          />
        )}
      </AdapterNotice>
    );
  }
  if (state.status === 'connecting') {
    return (
      <AdapterNotice
        icon="bluetooth"
        isPulsing
        title={`Connecting to ${getDeviceName(state.device)}`}
        message="Keep the ignition on. Older cars can take up to half a minute to answer."
      >
        <Button variant="secondary" label="Cancel" onPress={disconnectAdapter} />
      </AdapterNotice>
    );
  }
  if (state.status === 'failed') {
    return (
      <AdapterNotice {...FAILURE_NOTICES[state.failure]}>
        <Button icon="refresh" label="Retry" onPress={() => connectAdapter(state.device)} />
        <Button
          variant="link"
          isCompact
          label="Choose another adapter"
          onPress={disconnectAdapter}
        />
      </AdapterNotice>
    );
  }
  return <AdapterList onSelect={connectAdapter} />;
}
