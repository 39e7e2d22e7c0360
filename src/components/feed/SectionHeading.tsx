import { StyleSheet } from 'react-native';
import { size } from '../../theme';
import { Button, Row, Text } from '../ui';

export function SectionHeading({ title, onSeeAll }: { title: string; onSeeAll?(): void }) {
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
          aria-label={`See all ${title.toLowerCase()}`}
          onPress={onSeeAll}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ heading: { minHeight: size.touchTarget } });
