import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { getLivery } from '../../components/premium/LiveryArtwork';
import { LiveryGrid } from '../../components/premium/LiveryGrid';
import { LiveryPreview } from '../../components/premium/LiveryPreview';
import { Button, Screen, ScreenHeader, ScrollContent, useToast } from '../../components/ui';
import { usePremiumGate } from '../../hooks/premium/usePremiumGate';
import type { RootStackScreenProps } from '../../navigation/types';
import { useSetLiveryMutation, type LiveryId } from '../../services/api/generated/endpoints';
import { selectIsPremium, selectMe } from '../../store/account/accountSlice';
import { useAppSelector } from '../../store/hooks';

const BANNER_HEIGHT_RATIO = 0.18;
const FIRST_PREVIEW_ID: LiveryId = 'endurance';

export function LiveryPickerScreen({ navigation }: RootStackScreenProps<'LiveryPicker'>) {
  const { height } = useWindowDimensions();
  const { showToast, showError } = useToast();
  const runWithPremium = usePremiumGate();
  const me = useAppSelector(selectMe);
  const isPremium = useAppSelector(selectIsPremium);
  const [setLivery, { isLoading }] = useSetLiveryMutation();
  const [liveryId, setLiveryId] = useState(getLivery(me.liveryId ?? FIRST_PREVIEW_ID).id);

  async function saveLivery(): Promise<void> {
    try {
      await setLivery({ body: { liveryId } }).unwrap();
      showToast(liveryId ? 'Livery applied' : 'Livery removed');
      if (navigation.isFocused()) {
        navigation.goBack();
      }
    } catch (error) {
      showError(error);
    }
  }

  const footer =
    isPremium || liveryId === null ? (
      <Button
        label={liveryId ? 'Use this livery' : 'Remove livery'}
        disabled={liveryId === me.liveryId}
        isLoading={isLoading}
        onPress={saveLivery}
      />
    ) : (
      <Button
        variant="premium"
        icon="lock-open"
        label="Unlock with Premium"
        onPress={() => runWithPremium('liveries', saveLivery)}
      />
    );

  return (
    <Screen footer={footer}>
      <ScreenHeader title="Profile livery" />
      <LiveryPreview me={me} liveryId={liveryId} bannerHeight={height * BANNER_HEIGHT_RATIO} />
      <ScrollContent>
        <LiveryGrid selectedId={liveryId} onSelect={setLiveryId} />
      </ScrollContent>
    </Screen>
  );
}
