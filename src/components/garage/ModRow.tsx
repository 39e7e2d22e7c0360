import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useUnits } from '../../hooks/usePreferences';
import type { LoggedMod } from '../../services/garage/buildRows';
import { MOD_CATEGORIES } from '../../theme/garage';
import { formatOdometer } from '../../utils/odometer';
import { joinDetails } from '../../utils/text';
import { formatCalendarDate } from '../../utils/time';
import { PressableScale } from '../ui';
import { GroupedRow, type GroupPosition } from './GroupedRow';
import { PartSummary } from './PartSummary';
import { SyncBadge } from './SyncBadge';

interface ModRowProps extends GroupPosition {
  carId: string;
  mod: LoggedMod;
  photoUrl: string | undefined;
  impliedCurrency: string | undefined;
}

/** Every prop but `mod` is a primitive, so that an edit re-renders only its own row. */
export const ModRow = memo(
  ({ carId, mod, photoUrl, impliedCurrency, ...position }: ModRowProps) => {
    const navigation = useNavigation();
    const units = useUnits();
    const { priceCents: cents, currency, odometerMeters } = mod;

    return (
      <GroupedRow {...position}>
        <PressableScale onPress={() => navigation.navigate('ModDetail', { carId, modId: mod.id })}>
          <PartSummary
            name={mod.name}
            category={mod.category}
            details={joinDetails(
              MOD_CATEGORIES[mod.category].label,
              formatCalendarDate(mod.date, { month: 'short', day: 'numeric' }),
              odometerMeters !== null && formatOdometer(odometerMeters, units),
            )}
            price={cents === null ? null : { cents, currency }}
            impliedCurrency={impliedCurrency}
            photoUrl={photoUrl}
            badge={<SyncBadge recordId={mod.id} />}
          />
        </PressableScale>
      </GroupedRow>
    );
  },
);
