import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { CodesPanel } from '../../components/scanner/CodesPanel';
import { ConnectionPanel } from '../../components/scanner/ConnectionPanel';
import { GaugesPanel } from '../../components/scanner/GaugesPanel';
import { SavedCodesPanel } from '../../components/scanner/SavedCodesPanel';
import { Column, Screen, ScreenHeader, SegmentedControl } from '../../components/ui';
import { useAdapterConnection } from '../../hooks/scanner/useAdapterConnection';
import { useBluetoothState } from '../../hooks/scanner/useBluetoothState';
import { useTroubleCodes } from '../../hooks/scanner/useTroubleCodes';
import type { RootStackScreenProps } from '../../navigation/types';
import { useAppSelector } from '../../store/hooks';
import { selectCarScan } from '../../store/scanner/scannerSlice';
import { spacing } from '../../theme';
import { joinDetails } from '../../utils/text';

type ScannerTab = 'gauges' | 'codes';

export function ScannerScreen({ route }: RootStackScreenProps<'Scanner'>) {
  const { carId } = route.params;
  const [tab, setTab] = useState<ScannerTab>('gauges');
  const scan = useAppSelector(state => selectCarScan(state, carId));
  const bluetoothState = useBluetoothState();
  const connection = useAdapterConnection();
  const adapter = connection.state.status === 'connected' ? connection.state : null;
  const codeActions = useTroubleCodes(carId, adapter?.session ?? null);

  function renderPanel(): ReactNode {
    if (adapter && tab === 'gauges') {
      return <GaugesPanel adapter={adapter} onDisconnect={connection.disconnectAdapter} />;
    }
    if (adapter) {
      return <CodesPanel scan={scan} actions={codeActions} />;
    }
    if (scan && tab === 'codes') {
      return (
        <SavedCodesPanel
          scan={scan}
          connection={connection}
          onChooseAdapter={() => setTab('gauges')}
        />
      );
    }
    return <ConnectionPanel bluetoothState={bluetoothState} connection={connection} />;
  }

  return (
    <Screen>
      <ScreenHeader title="Scan car" />
      <Column paddingHorizontal="lg" style={styles.tabs}>
        <SegmentedControl
          segments={[
            { value: 'gauges', label: 'Gauges' },
            { value: 'codes', label: joinDetails('Codes', scan?.readings.length) },
          ]}
          value={tab}
          onChange={setTab}
        />
      </Column>
      {renderPanel()}
    </Screen>
  );
}

const styles = StyleSheet.create({ tabs: { paddingBottom: spacing.sm } });
