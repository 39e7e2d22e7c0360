import { StyleSheet } from 'react-native';
import { size } from '../../theme';
import { Button } from './Button';
import { Row } from './Layout';
import { Text } from './Text';

interface SectionHeadingProps {
  title: string;
  /** The plural that follows "See all" in the button's accessibility label. */
  itemsName?: string;
  onSeeAll?(): void;
}

export function SectionHeading({
  title,
  itemsName = title.toLowerCase(),
  onSeeAll,
}: SectionHeadingProps) {
  return (
    <Row justify="space-between" gap="sm" style={styles.heading}>
      <Text role="heading" variant="section">
        {title}
      </Text>
      {onSeeAll && (
        <Button
          variant="link"
          isCompact
          label="See all"
          aria-label={`See all ${itemsName}`}
          onPress={onSeeAll}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ heading: { minHeight: size.touchTarget } });
