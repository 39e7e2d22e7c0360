import { createThemedStyles } from '../../theme';
import { Card, Column, IconCircle, ListRow, Row, RowGroup, Text } from '../ui';

const EXAMPLE_ROWS = [
  ['Date', 'Name', 'Price'],
  ['2026-03-14', 'Coilovers', '1,649.00'],
  ['2026-05-01', 'Exhaust', '1,250.00'],
];

/** Explains which files the import reads. */
export function ImportGuide() {
  const styles = useStyles();
  return (
    <>
      <Column align="center" gap="sm">
        <IconCircle name="document-attach-outline" size={64} />
        <Text role="heading" variant="heading" align="center">
          Bring your spreadsheet
        </Text>
        <Text color="textMuted" align="center">
          Choose a CSV file from Excel, Numbers, Google Sheets or LubeLogger.
        </Text>
      </Column>
      <Card>
        {EXAMPLE_ROWS.map((cells, rowIndex) => (
          <Row
            key={rowIndex}
            gap="sm"
            padding="md"
            style={rowIndex === 0 ? styles.headerRow : styles.row}
          >
            {cells.map((cell, columnIndex) => (
              <Column key={cell} flex>
                <Text
                  variant={rowIndex === 0 ? 'label' : 'caption'}
                  align={columnIndex === 2 ? 'right' : 'left'}
                  numberOfLines={1}
                >
                  {cell}
                </Text>
              </Column>
            ))}
          </Row>
        ))}
      </Card>
      <RowGroup>
        <ListRow
          icon="grid-outline"
          title="Three columns are enough"
          subtitle="Category, Currency, Odometer and Notes come along if you have them."
        />
        <ListRow
          icon="checkmark-done"
          title="You check it first"
          subtitle="Nothing is added until you confirm, and nothing is added twice."
        />
      </RowGroup>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  headerRow: { backgroundColor: colors.surfaceMuted },
  row: { borderTopWidth: 1, borderTopColor: colors.border },
}));
