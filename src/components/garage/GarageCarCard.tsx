import { useNavigation } from '@react-navigation/native';
import { differenceInMonths, parseISO } from 'date-fns';
import { StyleSheet } from 'react-native';
import type { Car } from '../../services/api/generated/endpoints';
import {
  selectCarMods,
  selectCarWishItems,
  selectPhotos,
  selectSyncStatus,
} from '../../store/garage/garageSelectors';
import { useAppSelector } from '../../store/hooks';
import { spacing } from '../../theme';
import { formatCarName } from '../../utils/carName';
import { formatNumber } from '../../utils/locale';
import { formatMoney } from '../../utils/price';
import { getCategorySpend, getInvestedTotals } from '../../utils/spending';
import { formatCount, joinDetails } from '../../utils/text';
import { formatCalendarDate } from '../../utils/time';
import { Card, Column, Icon, Row, Text, type IconName } from '../ui';
import { CarImage } from './CarImage';
import { CategoryBar } from './CategoryBar';
import { SyncBadge } from './SyncBadge';

function CarStatistic({ icon, label }: { icon: IconName; label: string }) {
  return (
    <Row gap="xs">
      <Icon name={icon} size={15} color="textMuted" />
      <Text variant="caption" color="textMuted">
        {label}
      </Text>
    </Row>
  );
}

function formatLastModDate(date: string): string {
  const isRecent = differenceInMonths(new Date(), parseISO(date)) < 11;
  return formatCalendarDate(
    date,
    isRecent ? { month: 'short', day: 'numeric' } : { month: 'short', year: 'numeric' },
  );
}

export function GarageCarCard({ car }: { car: Car }) {
  const navigation = useNavigation();
  const mods = useAppSelector(state => selectCarMods(state, car.id));
  const wishItems = useAppSelector(state => selectCarWishItems(state, car.id));
  const coverPhotoUrl = useAppSelector(state => selectPhotos(state, car.id)[0]?.url);
  const isSynced = useAppSelector(state => selectSyncStatus(state, car.id) === 'synced');
  const totals = getInvestedTotals(mods);

  return (
    <Card onPress={() => navigation.navigate('CarDetail', { carId: car.id })}>
      <CarImage car={{ ...car, coverPhotoUrl }} height={176} />
      <Column gap="md" padding="lg">
        <Row gap="md" align="flex-start">
          <Column flex>
            <Text variant="section" numberOfLines={2}>
              {formatCarName(car)}
            </Text>
            <Text variant="caption" color="textMuted" numberOfLines={1}>
              {joinDetails(car.year, car.trim)}
            </Text>
          </Column>
          {totals.length > 0 && (
            <Column align="flex-end">
              {totals.map(total => (
                <Text key={total.currency} variant="figureSmall" color="accent">
                  {formatMoney(total)}
                </Text>
              ))}
              <Text variant="caption" color="textMuted">
                invested
              </Text>
            </Column>
          )}
        </Row>
        {totals[0] && <CategoryBar spend={getCategorySpend(mods, totals[0].currency)} />}
        <Row justify="space-between" gap="xs" style={styles.footer}>
          <Row gap="md">
            <CarStatistic icon="construct-outline" label={formatCount(mods.length, 'mod')} />
            <CarStatistic
              icon="bookmark-outline"
              label={`${formatNumber(wishItems.length)} planned`}
            />
          </Row>
          {isSynced && mods[0] ? (
            <Text variant="caption" color="textMuted">
              Last mod {formatLastModDate(mods[0].date)}
            </Text>
          ) : (
            <SyncBadge recordId={car.id} />
          )}
        </Row>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({ footer: { flexWrap: 'wrap', columnGap: spacing.md } });
