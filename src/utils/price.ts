import { data as currencies } from 'currency-codes';
import { formatNumber, getDecimalSeparator } from './locale';

export interface Money {
  /** In the currency's ISO 4217 minor units. */
  cents: number;
  currency: string;
}

export interface PriceFormat {
  currency: string;
  locale: string;
}

const CURRENCY_SYMBOL = /[A-Z]{0,3}[$£¥￥\u20A0-\u20BF]|kr\.?|zł|Kč|Ft|Fr\./.source;
const UNGROUPED_OR_GROUPED_DIGITS = /^(\d*|[1-9]\d{0,2}([., ]\d{2,3})*[., ]\d{3})$/;

const MINOR_UNIT_DIGITS = new Map(currencies.map(({ code, digits }) => [code, digits]));

/** The currencies that write each symbol, the most used one first. */
const SYMBOL_CURRENCIES: [RegExp, string[]][] = [
  [/€/, ['EUR']],
  [/£/, ['GBP', 'EGP']],
  [/[¥￥]/, ['JPY', 'CNY']],
  [/₹/, ['INR']],
  [/R\$/, ['BRL']],
  [/CA?\$/, ['CAD']],
  [/AU?\$/, ['AUD']],
  [/NZ\$/, ['NZD']],
  [/US\$/, ['USD']],
  [/\$/, ['USD', 'CAD', 'AUD', 'NZD', 'MXN', 'SGD', 'HKD', 'TWD', 'ARS', 'CLP', 'COP']],
];

export function getMinorUnitDigits(currency: string): number {
  return MINOR_UNIT_DIGITS.get(currency) ?? 2;
}

/** Returns the currency that `text` names by code or symbol. A shared symbol means `preferredCurrency`. */
export function detectCurrency(text: string, preferredCurrency: string): string | undefined {
  const code = text.match(/[A-Z]{3,}/g)?.find(word => MINOR_UNIT_DIGITS.has(word));
  const candidates = SYMBOL_CURRENCIES.find(([symbol]) => symbol.test(text))?.[1] ?? [];
  return code ?? (candidates.includes(preferredCurrency) ? preferredCurrency : candidates[0]);
}

/** Returns the index of the decimal separator in `amount`, or its length if it has none. */
function findDecimalIndex(amount: string, { currency, locale }: PriceFormat): number {
  const index = Math.max(amount.lastIndexOf('.'), amount.lastIndexOf(','));
  const separator = amount[index];
  if (!separator || amount.indexOf(separator) !== index) {
    return amount.length;
  }
  // A single separator before three digits can also group thousands. The locale decides.
  const isAmbiguous = /^\d+[.,]\d{3}$/.test(amount);
  const isLocaleDecimal =
    separator === getDecimalSeparator(locale) && getMinorUnitDigits(currency) > 0;
  return isAmbiguous && !isLocaleDecimal ? amount.length : index;
}

/** Returns minor units, or null if `text` is not an amount with the currency's decimals. */
export function parsePrice(text: string, format: PriceFormat): number | null {
  const affix = `(${format.currency}|${CURRENCY_SYMBOL})`;
  const amount = text
    .normalize('NFKC')
    .trim()
    .replace(new RegExp(`^${affix}|${affix}$`, 'gi'), '')
    .replace(/[\s'’]+/g, ' ')
    .trim();

  const decimalIndex = findDecimalIndex(amount, format);
  const integerPart = amount.slice(0, decimalIndex);
  const fractionPart = amount.slice(decimalIndex + 1);
  const digitCount = getMinorUnitDigits(format.currency);
  const isValid =
    /\d/.test(amount) &&
    UNGROUPED_OR_GROUPED_DIGITS.test(integerPart) &&
    /^\d*$/.test(fractionPart) &&
    fractionPart.length <= digitCount;

  return isValid
    ? Number(integerPart.replace(/\D/g, '') + fractionPart.padEnd(digitCount, '0'))
    : null;
}

export function formatAmount({ cents, currency }: Money, locale?: string): string {
  const digitCount = getMinorUnitDigits(currency);
  return formatNumber(cents / 10 ** digitCount, digitCount, locale);
}

export function formatMoney(money: Money): string {
  return `${formatAmount(money)} ${money.currency}`;
}

/** Omits the code if the screen already states that amounts are in `impliedCurrency`. */
export function formatPrice(money: Money, impliedCurrency: string | undefined): string {
  return money.currency === impliedCurrency ? formatAmount(money) : formatMoney(money);
}

/** Rounds to whole units, for chart labels. */
export function formatRoundedAmount({ cents, currency }: Money): string {
  return formatNumber(cents / 10 ** getMinorUnitDigits(currency));
}

/** Returns one total per currency, the currency with the most amounts first. Nothing is converted. */
export function sumByCurrency(amounts: Money[]): Money[] {
  const totals = new Map<string, { cents: number; count: number }>();
  for (const { cents, currency } of amounts) {
    const total = totals.get(currency) ?? { cents: 0, count: 0 };
    totals.set(currency, { cents: total.cents + cents, count: total.count + 1 });
  }
  return [...totals]
    .sort(([, a], [, b]) => b.count - a.count)
    .map(([currency, { cents }]) => ({ cents, currency }));
}
