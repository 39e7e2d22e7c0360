import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import type { CarSummary, MeetSummary } from '../../services/api/generated/endpoints';
import { createThemedStyles, radius, size, spacing } from '../../theme';
import { MEET_TYPES } from '../../theme/meetTypes';
import { formatCarTitle } from '../../utils/carName';
import { formatDate } from '../../utils/locale';
import { formatCount, joinDetails } from '../../utils/text';
import { CarArtwork } from '../artwork/CarArtwork';
import { Column, Icon, IconCircle, PressableScale, Text } from '../ui';

interface LinkRowProps {
  leading: ReactNode;
  title: string;
  details: string;
  onPress(): void;
}

function LinkRow({ leading, title, details, onPress }: LinkRowProps) {
  return (
    <PressableScale onPress={() => onPress()} style={useStyles().row}>
      {leading}
      <Column flex>
        <Text variant="label" numberOfLines={1}>
          {title}
        </Text>
        <Text variant="caption" color="textMuted" numberOfLines={1}>
          {details}
        </Text>
      </Column>
      <Icon name="chevron-forward" size={16} color="textMuted" />
    </PressableScale>
  );
}

export function LinkedCar({ car }: { car: CarSummary }) {
  const navigation = useNavigation();
  return (
    <LinkRow
      leading={<CarArtwork bodyStyle={car.bodyStyle} paint={car.paint} width={76} />}
      title={formatCarTitle(car)}
      details={joinDetails(car.modCount > 0 && formatCount(car.modCount, 'mod'), 'See the build')}
      onPress={() => navigation.navigate('CarDetail', { carId: car.id })}
    />
  );
}

export function LinkedMeet({ meet }: { meet: MeetSummary }) {
  const navigation = useNavigation();
  const date = formatDate(meet.startAt, {
    month: 'short',
    day: 'numeric',
    timeZone: meet.timeZone,
  });
  return (
    <LinkRow
      leading={<IconCircle name={MEET_TYPES[meet.type].icon} color={meet.type} size={36} />}
      title={meet.title}
      details={joinDetails(date, meet.placeName)}
      onPress={() => navigation.navigate('MeetDetail', { meetId: meet.id })}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    minHeight: size.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
    borderRadius: radius.field,
    backgroundColor: colors.surfaceMuted,
  },
}));
