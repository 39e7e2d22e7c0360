import { useUnits } from '../../hooks/usePreferences';
import type { Cruise } from '../../services/api/generated/endpoints';
import { formatCruiseDate, formatCruiseDuration } from '../../services/cruise/cruiseTimes';
import { formatDistance } from '../../utils/distance';
import { formatNumber } from '../../utils/locale';
import { joinDetails } from '../../utils/text';
import { formatTime } from '../../utils/time';
import { Card, Column, OfflineBanner, Row, Screen, ScreenHeader, ScrollContent, Text } from '../ui';
import { CruiseRoster } from './CruiseRoster';
import { CruiseStats } from './CruiseStats';
import { RouteMap } from './RouteMap';

const MAP_HEIGHT = 240;

export function CruiseRecap({ cruise }: { cruise: Cruise }) {
  const units = useUnits();
  const { startedAt, endedAt } = cruise;
  return (
    <Screen>
      <ScreenHeader title="Past cruise" />
      <OfflineBanner />
      <ScrollContent>
        <Column gap="xs">
          <Text role="heading" variant="heading">
            {cruise.name}
          </Text>
          <Text color="textMuted">
            {startedAt
              ? joinDetails(formatCruiseDate(startedAt), formatTime(startedAt))
              : 'Ended before it started'}
          </Text>
        </Column>
        <Card>
          <RouteMap route={cruise.route} height={MAP_HEIGHT} />
          <Row padding="lg">
            <CruiseStats
              stats={{
                Length: formatDistance(cruise.lengthMeters, units),
                Duration: startedAt && endedAt ? formatCruiseDuration(startedAt, endedAt) : '—',
                Cars: formatNumber(cruise.members.length),
              }}
            />
          </Row>
        </Card>
        <CruiseRoster cruise={cruise} />
      </ScrollContent>
    </Screen>
  );
}
