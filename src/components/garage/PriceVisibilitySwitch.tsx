import { RowGroup, SwitchRow } from '../ui';

export function PriceVisibilitySwitch({
  value,
  onChange,
}: {
  value: boolean;
  onChange(showsPrices: boolean): void;
}) {
  return (
    <RowGroup>
      <SwitchRow
        icon={value ? 'eye' : 'lock-closed'}
        title="Show prices and notes"
        subtitle={
          value
            ? 'Anyone who sees this car sees them, with its mileage.'
            : 'Only you see prices, mileage and notes.'
        }
        value={value}
        onChange={onChange}
      />
    </RowGroup>
  );
}
