import { useEffect, useState } from 'react';
import type { BluetoothDevice } from '../../platform/bluetooth';
import { useServices } from '../../platform/services';
import { addDevice, isLikelyAdapter } from '../../services/obd/adapters';

const SCAN_DURATION_MS = 12_000;

interface AdapterScan {
  adapters: BluetoothDevice[];
  otherDevices: BluetoothDevice[];
  status: 'scanning' | 'finished' | 'failed';
  restartScan(): void;
}

/** Scans for a limited time from mount, because scanning drains the battery. */
export function useAdapterScan(): AdapterScan {
  const { bluetooth } = useServices();
  const [devices, setDevices] = useState<BluetoothDevice[]>([]);
  const [status, setStatus] = useState<AdapterScan['status']>('scanning');

  useEffect(() => {
    if (status !== 'scanning') {
      return undefined;
    }
    const timer = setTimeout(() => setStatus('finished'), SCAN_DURATION_MS);
    const stopScan = bluetooth.scanDevices(
      device => setDevices(current => addDevice(current, device)),
      () => setStatus('failed'),
    );
    return () => {
      clearTimeout(timer);
      stopScan();
    };
  }, [bluetooth, status]);

  return {
    adapters: devices.filter(isLikelyAdapter),
    otherDevices: devices.filter(device => !isLikelyAdapter(device)),
    status,
    restartScan() {
      setDevices([]);
      setStatus('scanning');
    },
  };
}
