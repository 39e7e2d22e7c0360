import type { AdapterConnection } from '../../hooks/scanner/useAdapterConnection';
import type { CarScan } from '../../store/scanner/scannerSlice';
import { ActionBar, Banner, Button, ScrollContent, Text } from '../ui';
import { FAILURE_NOTICES } from './notices';
import { ScanResult } from './ScanResult';

interface SavedCodesPanelProps {
  scan: CarScan;
  connection: AdapterConnection;
  onChooseAdapter(): void;
}

/** The Codes tab while no adapter is connected. */
export function SavedCodesPanel({ scan, connection, onChooseAdapter }: SavedCodesPanelProps) {
  const { state, connectAdapter } = connection;
  const isConnecting = state.status === 'connecting';
  return (
    <>
      <ScrollContent>
        <ScanResult scan={scan} />
      </ScrollContent>
      {state.status === 'failed' ? (
        <ActionBar>
          <Banner message={FAILURE_NOTICES[state.failure].title} />
          <Button icon="refresh" label="Retry" onPress={() => connectAdapter(state.device)} />
        </ActionBar>
      ) : (
        <ActionBar>
          <Text variant="caption" color="textMuted" align="center">
            Saved on this phone from your last scan.
          </Text>
          <Button
            icon="bluetooth"
            label={isConnecting ? 'Connecting' : 'Connect adapter'}
            isLoading={isConnecting}
            onPress={onChooseAdapter}
          />
        </ActionBar>
      )}
    </>
  );
}
