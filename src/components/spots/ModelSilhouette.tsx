import type { DimensionValue } from 'react-native';
import type { CatalogModel } from '../../services/api/generated/endpoints';
import { useTheme } from '../../theme';
import { getSilhouettePaint } from '../../theme/spots';
import { CarSilhouette } from '../artwork/CarArtwork';

export function ModelSilhouette({ model, width }: { model: CatalogModel; width: DimensionValue }) {
  const paint = getSilhouettePaint(useTheme().isDark);
  return <CarSilhouette bodyStyle={model.bodyStyle} paint={paint} width={width} />;
}
