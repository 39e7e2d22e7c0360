import { FlashList } from '@shopify/flash-list';
import { useState, type ReactNode } from 'react';
import { useUnits } from '../../hooks/usePreferences';
import type { ImportedMod, ImportPlan } from '../../services/garage/modImport';
import { createThemedStyles, radius, spacing, type ColorName } from '../../theme';
import { formatNumber } from '../../utils/locale';
import type { CsvError } from '../../utils/modCsv';
import { formatOdometer } from '../../utils/odometer';
import { joinDetails } from '../../utils/text';
import { formatCalendarDate } from '../../utils/time';
import { Column, ListRow, PressableScale, Row, Text } from '../ui';
import { GroupedRow } from './GroupedRow';
import { PartSummary } from './PartSummary';

type PreviewItem = ImportedMod | CsvError;

interface PreviewGroup {
  label: string;
  color: ColorName;
  items: PreviewItem[];
  emptyMessage: string;
}

interface ImportPreviewProps {
  plan: ImportPlan;
  errors: CsvError[];
  header: ReactNode;
}

function PreviewRow({ item }: { item: PreviewItem }) {
  const units = useUnits();
  if ('message' in item) {
    return (
      <Column padding="xs" paddingHorizontal="md">
        <ListRow
          icon="alert"
          iconColor="danger"
          title={joinDetails(`Row ${item.row}`, item.column)}
          subtitle={item.message}
        />
      </Column>
    );
  }
  return (
    <PartSummary
      name={item.name}
      category={item.category}
      details={joinDetails(
        formatCalendarDate(item.date, { month: 'short', day: 'numeric', year: 'numeric' }),
        item.odometerMeters !== null && formatOdometer(item.odometerMeters, units),
      )}
      price={{ cents: item.priceCents, currency: item.currency }}
    />
  );
}

/** A file's rows in three groups: new, already in the log, and unreadable. */
export function ImportPreview({ plan, errors, header }: ImportPreviewProps) {
  const styles = useStyles();
  const groups: PreviewGroup[] = [
    {
      label: 'To add',
      color: 'success',
      items: plan.newMods,
      emptyMessage: 'This file has nothing new.',
    },
    {
      label: 'In the log',
      color: 'text',
      items: plan.knownMods,
      emptyMessage: 'None of these rows is in the log yet.',
    },
    {
      label: 'Unreadable',
      color: 'danger',
      items: errors,
      emptyMessage: 'Every row could be read.',
    },
  ];
  const [selectedLabel, setSelectedLabel] = useState<string>();
  const selectedGroup = groups.find(({ label, items }) =>
    selectedLabel ? label === selectedLabel : items.length > 0,
  );
  const selectedItems = selectedGroup?.items ?? [];

  return (
    <FlashList
      data={selectedItems}
      maintainVisibleContentPosition={{ disabled: true }}
      keyExtractor={item => ('id' in item ? item.id : String(item.row))}
      renderItem={({ item, index }) => (
        <GroupedRow isFirst={index === 0} isLast={index === selectedItems.length - 1}>
          <PreviewRow item={item} />
        </GroupedRow>
      )}
      ListEmptyComponent={
        <Column padding="xl">
          <Text color="textMuted" align="center">
            {selectedGroup?.emptyMessage}
          </Text>
        </Column>
      }
      ListHeaderComponent={
        <Column gap="md" style={styles.header}>
          {header}
          <Row role="tablist" gap="sm">
            {groups.map(group => (
              <PressableScale
                key={group.label}
                role="tab"
                aria-selected={group === selectedGroup}
                onPress={() => setSelectedLabel(group.label)}
                style={[styles.tab, group === selectedGroup && styles.selectedTab]}
              >
                <Text variant="figure" color={group.items.length > 0 ? group.color : 'textMuted'}>
                  {formatNumber(group.items.length)}
                </Text>
                <Text variant="label" color="textMuted" numberOfLines={1} adjustsFontSizeToFit>
                  {group.label}
                </Text>
              </PressableScale>
            ))}
          </Row>
        </Column>
      }
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm, paddingBottom: spacing.md },
  tab: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: spacing.sm,
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selectedTab: { borderColor: colors.accent, boxShadow: `0 0 0 3px ${colors.accentSurface}` },
}));
