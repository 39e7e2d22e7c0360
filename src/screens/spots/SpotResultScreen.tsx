import { StyleSheet, View } from 'react-native';
import { Glow } from '../../components/artwork/Gradients';
import { Photo } from '../../components/media/Photo';
import { ModelCard } from '../../components/spots/ModelCard';
import { PointsAward } from '../../components/spots/PointsAward';
import { SpotOutcome } from '../../components/spots/SpotOutcome';
import { Button, Row, Screen, ScreenHeader, ScrollContent } from '../../components/ui';
import type { RootStackScreenProps } from '../../navigation/types';
import { RARITY_LABELS } from '../../services/spots/catalog';
import { PALETTES } from '../../theme';

export function SpotResultScreen({ route, navigation }: RootStackScreenProps<'SpotResult'>) {
  const { spot, model } = route.params;
  const hasPoints = spot.pointsAwarded > 0;
  return (
    <Screen
      footer={
        <Row gap="sm">
          <Button
            flex
            variant="secondary"
            label="Spot another"
            onPress={() => navigation.replace('SpotCamera')}
          />
          <Button flex label="My collection" onPress={() => navigation.popTo('Collection', {})} />
        </Row>
      }
    >
      {hasPoints && (
        <View style={styles.glow}>
          {/* The light theme's tier colors are too dark for a glow. */}
          <Glow color={PALETTES.dark[model.rarity]} opacity={0.3} />
        </View>
      )}
      <ScreenHeader
        title={hasPoints ? `${RARITY_LABELS[model.rarity]} spot!` : 'Spot saved'}
        backIcon="close"
      />
      <ScrollContent>
        <PointsAward points={spot.pointsAwarded} rarity={model.rarity} />
        <SpotOutcome spot={spot} rarity={model.rarity} />
        <ModelCard model={model} aspectRatio={4 / 3} subtitle={`${spot.year} model`}>
          <Photo source={spot.photoUrl} style={StyleSheet.absoluteFill} />
        </ModelCard>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({ glow: { position: 'absolute', width: '100%', height: 260 } });
