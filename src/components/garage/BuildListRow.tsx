import { StyleSheet } from 'react-native';
import type { Build } from '../../hooks/garage/useBuild';
import type { BuildRow } from '../../services/garage/buildRows';
import { spacing } from '../../theme';
import { formatPrice } from '../../utils/price';
import { joinDetails } from '../../utils/text';
import { Row, Text } from '../ui';
import { ModRow } from './ModRow';
import { WishItemCard } from './WishItemCard';

interface BuildListRowProps {
  row: BuildRow;
  build: Build;
  impliedCurrency: string | undefined;
}

export function BuildListRow({ row, build, impliedCurrency }: BuildListRowProps) {
  switch (row.type) {
    case 'heading':
      return (
        <Row gap="md" justify="space-between" paddingHorizontal="lg" style={styles.heading}>
          <Text role="heading" variant="overline" color="textMuted">
            {row.title}
          </Text>
          <Text variant="overline" color="textMuted" align="right">
            {joinDetails(...row.totals.map(total => formatPrice(total, impliedCurrency)))}
          </Text>
        </Row>
      );
    case 'mod':
      return (
        <ModRow
          carId={build.car.id}
          mod={row.mod}
          photoUrl={build.photoUrlsById[row.mod.id]?.[0]}
          impliedCurrency={impliedCurrency}
          isFirst={row.isFirst}
          isLast={row.isLast}
        />
      );
    case 'wishItem':
      return <WishItemCard item={row.item} impliedCurrency={impliedCurrency} />;
  }
}

const styles = StyleSheet.create({ heading: { paddingVertical: spacing.sm } });
