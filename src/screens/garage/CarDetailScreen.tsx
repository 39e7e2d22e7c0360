import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CarImage } from '../../components/garage/CarImage';
import { InvestedCard } from '../../components/garage/InvestedCard';
import { PartRow } from '../../components/garage/PartRow';
import {
  Button,
  Column,
  EmptyState,
  FloatingHeader,
  IconButton,
  OfflineBanner,
  Screen,
  ScreenHeader,
  SegmentedControl,
  Text,
  useDialogs,
} from '../../components/ui';
import type { RootStackScreenProps } from '../../navigation/types';
import type { Mod, WishItem } from '../../services/api/generated/endpoints';
import { deleteGarageRecord } from '../../store/garage/garageEdits';
import { selectCar, selectCarMods, selectCarWishItems } from '../../store/garage/garageSelectors';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { formatCarName } from '../../utils/carName';
import { joinDetails } from '../../utils/text';

const EMPTY_STATES = {
  mods: {
    icon: 'construct-outline',
    title: 'Still stock?',
    message: 'Log the first mod to start the build history.',
  },
  wishlist: {
    icon: 'bookmark-outline',
    title: "What's next?",
    message: 'Add the parts you plan to buy.',
  },
} as const;

export function CarDetailScreen({ navigation, route }: RootStackScreenProps<'CarDetail'>) {
  const { carId } = route.params;
  const dispatch = useAppDispatch();
  const insets = useSafeAreaInsets();
  const { showMenu, confirmAction } = useDialogs();
  const car = useAppSelector(state => selectCar(state, carId));
  const mods = useAppSelector(state => selectCarMods(state, carId));
  const wishItems = useAppSelector(state => selectCarWishItems(state, carId));
  const [tab, setTab] = useState<'mods' | 'wishlist'>('mods');

  function openPartForm(partId?: string): void {
    if (tab === 'mods') {
      navigation.navigate('ModForm', { carId, modId: partId });
    } else {
      navigation.navigate('WishItemForm', { carId, wishItemId: partId });
    }
  }

  async function deleteCar(): Promise<void> {
    if (
      await confirmAction({
        title: 'Delete this car?',
        message: "Its mods and wishlist go with it. This can't be undone.",
        confirmLabel: 'Delete car',
        isDestructive: true,
      })
    ) {
      navigation.goBack();
      dispatch(deleteGarageRecord('cars', carId));
    }
  }

  function openCarMenu(): void {
    showMenu('Car options', [
      {
        label: 'Edit car',
        icon: 'create-outline',
        onPress: () => navigation.navigate('CarForm', { carId }),
      },
      { label: 'Delete car', icon: 'trash-outline', isDestructive: true, onPress: deleteCar },
    ]);
  }

  if (!car) {
    return (
      <Screen>
        <ScreenHeader title="Car" />
        <EmptyState
          icon="car-sport-outline"
          title="Not in your garage"
          message="This car may have been deleted."
        />
      </Screen>
    );
  }
  return (
    <Screen
      isFullBleed
      footer={
        <Button
          icon="add"
          label={tab === 'mods' ? 'Add mod' : 'Add to wishlist'}
          onPress={openPartForm}
        />
      }
    >
      <FlashList<Mod | WishItem>
        data={tab === 'mods' ? mods : wishItems}
        keyExtractor={part => part.id}
        maintainVisibleContentPosition={{ disabled: true }}
        renderItem={({ item }) => <PartRow part={item} onPress={() => openPartForm(item.id)} />}
        ListEmptyComponent={<EmptyState {...EMPTY_STATES[tab]} />}
        ListHeaderComponent={
          <>
            <CarImage car={car} height={insets.top + 230} />
            <Column gap="md" padding="lg">
              <Column>
                <Text role="heading" variant="title">
                  {formatCarName(car)}
                </Text>
                <Text color="textMuted">{joinDetails(car.year, car.trim)}</Text>
              </Column>
              <InvestedCard mods={mods} />
              <SegmentedControl
                segments={[
                  { value: 'mods', label: `Mods · ${mods.length}` },
                  { value: 'wishlist', label: `Wishlist · ${wishItems.length}` },
                ]}
                value={tab}
                onChange={setTab}
              />
            </Column>
            <OfflineBanner message="You're offline. Changes are saved on this phone." />
          </>
        }
      />
      <FloatingHeader
        actions={
          <IconButton
            variant="overlay"
            icon="ellipsis-horizontal"
            label="Car options"
            onPress={openCarMenu}
          />
        }
      />
    </Screen>
  );
}
