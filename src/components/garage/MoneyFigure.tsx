import { formatAmount, type Money } from '../../utils/price';
import { Text } from '../ui';

/** A longer amount does not fit a small phone in the large style. */
const MAX_LARGE_LENGTH = 13;

/** An amount, followed by its currency in a smaller size. */
export function MoneyFigure({ money, isLarge }: { money: Money; isLarge?: boolean }) {
  const amount = formatAmount(money);
  const hasLargeStyle = isLarge && amount.length <= MAX_LARGE_LENGTH;
  return (
    <Text variant={hasLargeStyle ? 'figureLarge' : 'figure'}>
      {amount}{' '}
      <Text variant={hasLargeStyle ? 'figureSmall' : 'label'} color="textMuted">
        {money.currency}
      </Text>
    </Text>
  );
}
