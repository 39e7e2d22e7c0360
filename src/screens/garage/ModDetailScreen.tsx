import { useState } from 'react';
import { ModOverview } from '../../components/garage/ModOverview';
import { SyncBanners } from '../../components/garage/SyncBanners';
import {
  Button,
  EmptyState,
  IconButton,
  LoadingScreen,
  OfflineBanner,
  Row,
  Screen,
  ScreenHeader,
  ScrollContent,
  useToast,
} from '../../components/ui';
import { useBuild } from '../../hooks/garage/useBuild';
import type { RootStackScreenProps } from '../../navigation/types';
import type { Mod } from '../../services/api/generated/endpoints';
import { deleteWithUndo } from '../../store/garage/garageEdits';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { formatCarName } from '../../utils/carName';

export function ModDetailScreen({ navigation, route }: RootStackScreenProps<'ModDetail'>) {
  const { carId, modId } = route.params;
  const dispatch = useAppDispatch();
  const { showToast } = useToast();
  const { build, error, refetch } = useBuild(carId);
  // Keeps the content on screen while the screen slides away after a deletion.
  const [deletedMod, setDeletedMod] = useState<Mod>();
  const ownMod = useAppSelector(state => state.garage.mods[modId]);
  const mod = build?.mods.find(({ id }) => id === modId) ?? deletedMod;

  function deleteMod(record: Mod): void {
    setDeletedMod(record);
    const restoreMod = dispatch(deleteWithUndo('mods', record));
    showToast('Mod deleted.', { label: 'Undo', onPress: restoreMod });
    navigation.goBack();
  }

  if (!build) {
    return <LoadingScreen title="Mod" error={error} onRetry={refetch} />;
  }
  return (
    <Screen
      footer={
        ownMod && (
          <Row gap="sm">
            <Button
              variant="secondary"
              icon="create-outline"
              label="Edit"
              aria-label="Edit mod"
              onPress={() => navigation.navigate('ModForm', { carId, modId })}
            />
            <Button
              flex
              icon="megaphone-outline"
              label="Share update"
              onPress={() =>
                navigation.navigate('PostComposer', {
                  carId,
                  text: `New on the ${build.car.model}: ${ownMod.name}`,
                })
              }
            />
          </Row>
        )
      }
    >
      <ScreenHeader
        title={formatCarName(build.car)}
        actions={
          ownMod && (
            <IconButton icon="trash-outline" label="Delete mod" onPress={() => deleteMod(ownMod)} />
          )
        }
      />
      {build.owner ? <OfflineBanner /> : <SyncBanners recordId={modId} />}
      <ScrollContent>
        {mod ? (
          <ModOverview mod={mod} build={build} />
        ) : (
          <EmptyState
            icon="construct-outline"
            title="Not in the log"
            message="This mod was deleted."
          />
        )}
      </ScrollContent>
    </Screen>
  );
}
