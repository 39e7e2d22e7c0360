import { Button, Row, Text } from '../ui';

export function SectionHeading({ title, onSeeAll }: { title: string; onSeeAll?(): void }) {
  return (
    <Row justify="space-between" gap="sm">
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
