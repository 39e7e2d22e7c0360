import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import type { ModCsvOptions, ModCsvResult } from '../../utils/modCsv';
import { Banner, Chip, Column, Row, Text } from '../ui';
import { CurrencySheet } from './CurrencySheet';

const DATE_ORDER_NOTICES = {
  monthFirst: {
    message: 'Reading dates month first, so 3/4 is March 4.',
    actionLabel: 'Use day first',
    otherOrder: 'dayFirst',
  },
  dayFirst: {
    message: 'Reading dates day first, so 3/4 is 3 April.',
    actionLabel: 'Use month first',
    otherOrder: 'monthFirst',
  },
} as const;

interface ImportSettingsProps {
  result: ModCsvResult;
  options: ModCsvOptions;
  onChange(options: ModCsvOptions): void;
}

/** States what the import assumed where the file is silent, and lets the user change it. */
export function ImportSettings({ result, options, onChange }: ImportSettingsProps) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const notice = result.ambiguousDateOrder && DATE_ORDER_NOTICES[result.ambiguousDateOrder];
  const isImperial = options.units === 'imperial';

  return (
    <>
      {notice && (
        <Banner
          icon="calendar-outline"
          message={notice.message}
          actions={[
            {
              label: notice.actionLabel,
              onPress: () => onChange({ ...options, dateOrder: notice.otherOrder }),
            },
          ]}
        />
      )}
      <Column>
        <Text variant="caption" color="textMuted">
          Where the file doesn't say
        </Text>
        <Row style={styles.chips}>
          <Chip
            icon="cash-outline"
            label={`Prices in ${options.currency}`}
            onPress={() => setIsSheetOpen(true)}
          />
          {result.mods.some(mod => mod.odometerMeters !== null) && (
            <Chip
              icon="swap-horizontal"
              label={isImperial ? 'Miles' : 'Kilometers'}
              onPress={() => onChange({ ...options, units: isImperial ? 'metric' : 'imperial' })}
            />
          )}
        </Row>
      </Column>
      <CurrencySheet
        isOpen={isSheetOpen}
        value={options.currency}
        onChange={currency => onChange({ ...options, currency })}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({ chips: { flexWrap: 'wrap', columnGap: spacing.sm } });
