import { View } from 'react-native';
import { Icon, Row, Text } from '../ui';

export function InvestedLabel({ isPrivate }: { isPrivate: boolean }) {
  return (
    <Row gap="xs">
      <Text variant="overline" color="textMuted">
        Invested
      </Text>
      {isPrivate && (
        <View accessible role="img" aria-label="Only you can see prices">
          <Icon name="lock-closed" size={12} color="textMuted" />
        </View>
      )}
    </Row>
  );
}
