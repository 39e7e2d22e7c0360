import { useNavigation } from '@react-navigation/native';
import { Button, Column, Row, Text } from '../ui';

export function LegalLinks() {
  const { navigate } = useNavigation();
  return (
    <Column align="center">
      <Text variant="caption" color="textMuted" align="center">
        By continuing, you agree to Hoodpin's terms.
      </Text>
      <Row gap="xl">
        <Button
          variant="link"
          isCompact
          label="Terms of use"
          onPress={() => navigate('Legal', { page: 'terms' })}
        />
        <Button
          variant="link"
          isCompact
          label="Privacy policy"
          onPress={() => navigate('Legal', { page: 'privacy' })}
        />
      </Row>
    </Column>
  );
}
