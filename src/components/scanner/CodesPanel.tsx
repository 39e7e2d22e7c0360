import type { TroubleCodeActions } from '../../hooks/scanner/useTroubleCodes';
import type { CarScan } from '../../store/scanner/scannerSlice';
import { radius } from '../../theme';
import {
  ActionBar,
  Banner,
  Button,
  EmptyState,
  Row,
  RowSkeletons,
  ScrollContent,
  Skeleton,
} from '../ui';
import { ScanResult } from './ScanResult';

interface CodesPanelProps {
  scan: CarScan | undefined;
  actions: TroubleCodeActions;
}

/** The Codes tab while an adapter is connected. */
export function CodesPanel({ scan, actions }: CodesPanelProps) {
  const { activity, errorMessage, readCodes, clearCodes } = actions;

  if (!scan && errorMessage) {
    return (
      <EmptyState
        icon="alert-circle-outline"
        title="Couldn't read the codes"
        message={errorMessage}
        action={{ label: 'Retry', icon: 'refresh', onPress: readCodes }}
      />
    );
  }
  if (!scan) {
    return (
      <ScrollContent>
        <RowSkeletons count={1} />
        <Skeleton height={220} borderRadius={radius.card} />
      </ScrollContent>
    );
  }
  return (
    <>
      <ScrollContent>
        <ScanResult scan={scan} />
      </ScrollContent>
      <ActionBar>
        {errorMessage !== null && <Banner message={errorMessage} />}
        <Row gap="md">
          <Button
            flex
            variant="secondary"
            icon="refresh"
            label="Read codes"
            isLoading={activity === 'reading'}
            disabled={activity === 'clearing'}
            onPress={readCodes}
          />
          {scan.readings.length > 0 && (
            <Button
              flex
              variant="danger"
              label="Clear codes"
              isLoading={activity === 'clearing'}
              disabled={activity === 'reading'}
              onPress={clearCodes}
            />
          )}
        </Row>
      </ActionBar>
    </>
  );
}
