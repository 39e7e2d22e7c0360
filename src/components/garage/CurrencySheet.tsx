import { data as currencies } from 'currency-codes';
import { useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { normalizeSearchText } from '../../utils/text';
import { Icon, ListRow, SearchField, Sheet, Text } from '../ui';

const COMMON_CODES = ['USD', 'EUR', 'GBP', 'CAD', 'AUD', 'JPY'];

const SORTED_CURRENCIES = [
  ...COMMON_CODES.flatMap(code => currencies.filter(currency => currency.code === code)),
  ...currencies.filter(currency => !COMMON_CODES.includes(currency.code)),
];

interface CurrencySheetProps {
  isOpen: boolean;
  value: string;
  onChange(code: string): void;
  onClose(): void;
}

export function CurrencySheet({ isOpen, value, onChange, onClose }: CurrencySheetProps) {
  const [search, setSearch] = useState('');
  const normalizedSearch = normalizeSearchText(search);
  const matches = SORTED_CURRENCIES.filter(({ code, currency }) =>
    normalizeSearchText(`${code} ${currency}`).includes(normalizedSearch),
  );

  function selectCurrency(code: string): void {
    onChange(code);
    onClose();
  }

  return (
    <Sheet isOpen={isOpen} title="Currency" onClose={onClose}>
      <SearchField label="Search currencies" value={search} onChangeText={setSearch} />
      <FlatList
        data={matches}
        keyExtractor={currency => currency.code}
        keyboardShouldPersistTaps="handled"
        style={styles.list}
        ListEmptyComponent={
          <Text color="textMuted" align="center">
            No currency matches that.
          </Text>
        }
        renderItem={({ item }) => (
          <ListRow
            title={item.code}
            subtitle={item.currency}
            trailing={
              item.code === value ? <Icon name="checkmark-circle" size={24} color="accent" /> : null
            }
            onPress={() => selectCurrency(item.code)}
          />
        )}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ list: { height: 360 } });
