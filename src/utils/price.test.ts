import fc from 'fast-check';
import { formatAmount, parsePrice, sumByCurrency } from './price';

describe('parsePrice', () => {
  it.each([
    ['1,250.00', 'USD', 'en-US', 125000],
    ['$1,250', 'USD', 'en-US', 125000],
    ['19.99', 'USD', 'en-US', 1999],
    ['438,25', 'EUR', 'en-US', 43825],
    ['1.250,00', 'EUR', 'nl-NL', 125000],
    ['1.250', 'EUR', 'de-DE', 125000],
    ['7,40\u00A0€', 'EUR', 'de-DE', 740],
    ['15,000', 'JPY', 'ja-JP', 15000],
    ['12.345', 'KWD', 'en-US', 12345],
    ['0', 'USD', 'en-US', 0],
    ['１５０００', 'JPY', 'ja-JP', 15000],
  ])('reads %j in %s and %s as %i', (text, currency, locale, expectedCents) => {
    expect(parsePrice(text, { currency, locale })).toBe(expectedCents);
  });

  it.each(['-5', 'abc', '1.2.3', '', '1.5k', '1.250'])('rejects %j in USD and en-US', text => {
    expect(parsePrice(text, { currency: 'USD', locale: 'en-US' })).toBeNull();
  });

  it('reads back any amount that formatAmount wrote', () => {
    const locales = fc.constantFrom('en-US', 'de-DE', 'fr-FR', 'de-CH', 'en-IN');
    const currencies = fc.constantFrom('USD', 'JPY', 'KWD');
    const property = fc.property(
      fc.integer({ min: 0, max: 10 ** 12 }),
      currencies,
      locales,
      (cents, currency, locale) => {
        expect(parsePrice(formatAmount({ cents, currency }, locale), { currency, locale })).toBe(
          cents,
        );
      },
    );

    fc.assert(property, { seed: 1 });
  });
});

describe('sumByCurrency', () => {
  it('keeps one total per currency', () => {
    const totals = sumByCurrency([
      { cents: 900, currency: 'EUR' },
      { cents: 50000, currency: 'USD' },
      { cents: 125000, currency: 'USD' },
    ]);

    expect(totals).toEqual([
      { cents: 175000, currency: 'USD' },
      { cents: 900, currency: 'EUR' },
    ]);
  });
});
