import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { CatalogModel } from '../../services/api/generated/endpoints';
import { formatModelName, formatProductionYears } from '../../services/spots/catalog';
import { useTheme } from '../../theme';
import { joinDetails } from '../../utils/text';
import { Card, Column, Row, Text } from '../ui';
import { RarityLabel } from './RarityLabel';

interface ModelCardProps {
  model: CatalogModel;
  /** Defaults to the production years and the points. */
  subtitle?: string;
  action?: ReactNode;
  aspectRatio?: number;
  /** The picture. */
  children: ReactNode;
}

/** A full-width picture of a model, framed in the color of its tier. */
export function ModelCard({
  model,
  subtitle,
  action,
  aspectRatio = 16 / 9,
  children,
}: ModelCardProps) {
  const { colors } = useTheme();
  return (
    <Card style={[styles.card, { borderColor: colors[model.rarity] }]}>
      <Column align="center" justify="center" style={[styles.picture, { aspectRatio }]}>
        {children}
      </Column>
      <Row gap="sm" padding="md">
        <Column flex>
          <RarityLabel rarity={model.rarity} />
          <Text variant="section" style={styles.name}>
            {formatModelName(model)}
          </Text>
          <Text variant="caption" color="textMuted">
            {subtitle ?? joinDetails(formatProductionYears(model), `${model.points} points`)}
          </Text>
        </Column>
        {action}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 1.5 },
  picture: { width: '100%' },
  name: { marginVertical: 2 },
});
