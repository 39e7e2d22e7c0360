import { LEGAL_PAGES } from '../../components/premium/legalPages';
import {
  Column,
  IconCircle,
  Row,
  Screen,
  ScreenHeader,
  ScrollContent,
  Text,
} from '../../components/ui';
import type { RootStackScreenProps } from '../../navigation/types';
import { spacing } from '../../theme';

export function LegalScreen({ route }: RootStackScreenProps<'Legal'>) {
  const { title, sections } = LEGAL_PAGES[route.params.page];
  return (
    <Screen>
      <ScreenHeader title={title} />
      <ScrollContent contentContainerStyle={{ gap: spacing.xl }}>
        {sections.map(({ icon, heading, text }) => (
          <Column key={heading} gap="sm">
            <Row gap="sm">
              <IconCircle name={icon} size={32} />
              <Text role="heading" variant="section">
                {heading}
              </Text>
            </Row>
            <Text color="textMuted">{text}</Text>
          </Column>
        ))}
      </ScrollContent>
    </Screen>
  );
}
