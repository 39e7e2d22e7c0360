import { CatalogModelScreen } from '../../screens/spots/CatalogModelScreen';
import { CollectionScreen } from '../../screens/spots/CollectionScreen';
import { LeaderboardScreen } from '../../screens/spots/LeaderboardScreen';
import { SpotCameraScreen } from '../../screens/spots/SpotCameraScreen';
import { SpotFormScreen } from '../../screens/spots/SpotFormScreen';
import { SpotResultScreen } from '../../screens/spots/SpotResultScreen';
import type { CatalogModel, Spot } from '../../services/api/generated/endpoints';
import { Stack } from '../Stack';

export type SpotParamList = {
  SpotCamera: undefined;
  SpotForm: { photoUri: string };
  SpotResult: { spot: Spot; model: CatalogModel };
  /** Without `userId`, the signed-in user's collection. */
  Collection: { userId?: string };
  CatalogModel: { ownerId: string; model: CatalogModel };
  Leaderboard: undefined;
};

export const spotScreens = (
  <>
    <Stack.Screen
      name="SpotCamera"
      component={SpotCameraScreen}
      options={{ animation: 'slide_from_bottom' }}
    />
    <Stack.Screen name="SpotForm" component={SpotFormScreen} />
    <Stack.Screen name="SpotResult" component={SpotResultScreen} options={{ animation: 'fade' }} />
    <Stack.Screen name="Collection" component={CollectionScreen} />
    <Stack.Screen name="CatalogModel" component={CatalogModelScreen} />
    <Stack.Screen name="Leaderboard" component={LeaderboardScreen} />
  </>
);
