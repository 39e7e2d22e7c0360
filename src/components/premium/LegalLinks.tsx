import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { size, spacing } from '../../theme';
import { PressableScale, Row, Text } from '../ui';
import { LEGAL_PAGES, type LegalPage } from './legalPages';

function LegalLink({ page }: { page: LegalPage }) {
  const navigation = useNavigation();
  return (
    <PressableScale onPress={() => navigation.navigate('Legal', { page })} style={styles.link}>
      <Text variant="caption" color="textMuted">
        {LEGAL_PAGES[page].title}
      </Text>
    </PressableScale>
  );
}

export function LegalLinks() {
  return (
    <Row justify="center">
      <LegalLink page="terms" />
      <Text variant="caption" color="textMuted" aria-hidden>
        ·
      </Text>
      <LegalLink page="privacy" />
    </Row>
  );
}

const styles = StyleSheet.create({
  link: {
    minHeight: size.touchTarget,
    paddingHorizontal: spacing.sm,
    justifyContent: 'center',
  },
});
