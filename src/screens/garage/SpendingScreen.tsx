import { useState } from 'react';
import { CategorySpendCard } from '../../components/garage/CategorySpendCard';
import { MonthlySpendCard } from '../../components/garage/MonthlySpendCard';
import { PriceVisibilitySwitch } from '../../components/garage/PriceVisibilitySwitch';
import { SpendOverviewCard } from '../../components/garage/SpendOverviewCard';
import {
  ChipGroup,
  EmptyState,
  LoadingScreen,
  Screen,
  ScreenHeader,
  ScrollContent,
} from '../../components/ui';
import { useBuild } from '../../hooks/garage/useBuild';
import type { RootStackScreenProps } from '../../navigation/types';
import { saveGarageRecord } from '../../store/garage/garageEdits';
import { useAppDispatch } from '../../store/hooks';
import { getInvestedTotals } from '../../utils/spending';

export function SpendingScreen({ route }: RootStackScreenProps<'Spending'>) {
  const dispatch = useAppDispatch();
  const { build, error, refetch } = useBuild(route.params.carId);
  const [selectedCurrency, setSelectedCurrency] = useState<string>();

  if (!build) {
    return <LoadingScreen title="Spending" error={error} onRetry={refetch} />;
  }
  const { car, owner, mods } = build;
  const currencies = getInvestedTotals(mods)
    .filter(total => total.cents > 0)
    .map(total => total.currency);
  const currency = currencies.find(code => code === selectedCurrency) ?? currencies[0];

  return (
    <Screen>
      <ScreenHeader title="Spending" />
      {currencies.length > 1 && (
        <ChipGroup
          isScrollable
          label="Currency"
          options={currencies.map(code => ({ value: code, label: code }))}
          value={currency}
          onChange={setSelectedCurrency}
        />
      )}
      <ScrollContent>
        {currency ? (
          <>
            <SpendOverviewCard build={build} currency={currency} />
            <CategorySpendCard mods={mods} currency={currency} />
            <MonthlySpendCard key={currency} mods={mods} currency={currency} />
          </>
        ) : (
          <EmptyState
            icon="stats-chart"
            title="Nothing to chart"
            message="Spending shows here once a mod has a price."
          />
        )}
        {!owner && (
          <PriceVisibilitySwitch
            value={car.showsPrices}
            onChange={showsPrices => dispatch(saveGarageRecord('cars', { ...car, showsPrices }))}
          />
        )}
      </ScrollContent>
    </Screen>
  );
}
