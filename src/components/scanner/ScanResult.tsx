import { useState } from 'react';
import type { CarScan, DtcReading } from '../../store/scanner/scannerSlice';
import { formatDate } from '../../utils/locale';
import { formatCount, joinDetails } from '../../utils/text';
import { formatTime } from '../../utils/time';
import { Button, Card, Column, IconCircle, ListRow, RowGroup, Text } from '../ui';
import { CodeCard } from './CodeCard';
import { formatCodeTitle } from './codeText';

function formatReadDate(readAt: string): string {
  return formatDate(readAt, { month: 'short', day: 'numeric', year: 'numeric' });
}

/** Collapsed at first, so that a cleared code is not mistaken for a current one. */
function PastReadings({ readings }: { readings: DtcReading[] }) {
  const [isExpanded, setIsExpanded] = useState(false);
  if (!isExpanded) {
    const label = `Show ${formatCount(readings.length, 'past code')}`;
    return (
      <Button
        variant="link"
        isCompact
        icon="time-outline"
        label={label}
        onPress={() => setIsExpanded(true)}
      />
    );
  }
  return (
    <RowGroup title="Past codes">
      {readings.map(({ code, description, readAt }) => (
        <ListRow
          key={code}
          title={formatCodeTitle(description)}
          subtitle={`Last seen ${formatReadDate(readAt)}`}
          trailing={
            <Text variant="figureSmall" color="textMuted">
              {code}
            </Text>
          }
        />
      ))}
    </RowGroup>
  );
}

/** The latest read of one car, and the codes that it had before. */
export function ScanResult({ scan }: { scan: CarScan }) {
  const { readAt, readings, pastReadings } = scan;
  const readAtText = joinDetails(`Read ${formatReadDate(readAt)}`, formatTime(readAt));

  return (
    <>
      {readings.length === 0 ? (
        <Card>
          <Column align="center" gap="sm" padding="xl">
            <IconCircle name="shield-checkmark" size={72} color="success" />
            <Text role="heading" variant="heading" align="center">
              No trouble codes
            </Text>
            <Text color="textMuted" align="center">
              The car has no faults stored.
            </Text>
            <Text variant="caption" color="textMuted" align="center">
              {readAtText}
            </Text>
          </Column>
        </Card>
      ) : (
        <ListRow
          icon="warning"
          iconColor="warning"
          title={formatCount(readings.length, 'trouble code')}
          subtitle={readAtText}
        />
      )}
      {readings.map(reading => (
        <CodeCard key={reading.code} reading={reading} />
      ))}
      {pastReadings.length > 0 && <PastReadings readings={pastReadings} />}
    </>
  );
}
