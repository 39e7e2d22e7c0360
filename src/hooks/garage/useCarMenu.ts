import { useNavigation } from '@react-navigation/native';
import { useDialogs, useToast, type MenuItem } from '../../components/ui';
import { useServices } from '../../platform/services';
import { deleteGarageRecord } from '../../store/garage/garageEdits';
import { selectCarMods } from '../../store/garage/garageSelectors';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { buildAppLink } from '../../utils/appLinks';
import { formatCarName, formatCarTitle } from '../../utils/carName';
import { formatModCsv, formatWishlistCsv, getCsvFileName } from '../../utils/garageCsvExport';
import { DEVICE_LOCALE } from '../../utils/locale';
import { useUnits } from '../usePreferences';
import { useReportMenuItem } from '../useReportMenuItem';
import type { Build } from './useBuild';

/** Returns a function that opens a car's menu. */
export function useCarMenu({ car, owner, wishItems }: Build): () => void {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { documents, links } = useServices();
  const { showMenu, confirmAction } = useDialogs();
  const { showToast, showError } = useToast();
  const buildReportItem = useReportMenuItem();
  const csvOptions = { locale: DEVICE_LOCALE, units: useUnits() };
  const carId = car.id;
  const mods = useAppSelector(state => selectCarMods(state, carId));

  function saveCsv(content: 'mods' | 'wishlist', text: string): void {
    documents
      .saveCsv(getCsvFileName(formatCarTitle(car), content), text)
      .then(isSaved => isSaved && showToast('File saved.'), showError);
  }

  async function deleteCar(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: 'Delete this car?',
      message: "Its mods, wishlist and photos go with it. This can't be undone.",
      confirmLabel: 'Delete car',
      isDestructive: true,
    });
    if (isConfirmed) {
      navigation.goBack();
      dispatch(deleteGarageRecord('cars', carId));
    }
  }

  const shareItem: MenuItem = {
    label: 'Share car',
    icon: 'share-outline',
    onPress: () =>
      links
        .shareText(`${formatCarTitle(car)} on Hoodpin: ${buildAppLink(`cars/${carId}`)}`)
        .catch(showError),
  };
  const ownItems: MenuItem[] = [
    {
      label: 'Edit car',
      icon: 'create-outline',
      onPress: () => navigation.navigate('CarForm', { carId }),
    },
    shareItem,
    {
      label: 'Import mods from CSV',
      icon: 'document-attach-outline',
      onPress: () => navigation.navigate('ModImport', { carId }),
    },
    {
      label: 'Export mods',
      icon: 'download-outline',
      onPress: () => saveCsv('mods', formatModCsv(mods, csvOptions)),
    },
    {
      label: 'Export wishlist',
      icon: 'download-outline',
      onPress: () => saveCsv('wishlist', formatWishlistCsv(wishItems, csvOptions)),
    },
    { label: 'Delete car', icon: 'trash-outline', isDestructive: true, onPress: deleteCar },
  ];

  return () =>
    showMenu(formatCarName(car), owner ? [shareItem, buildReportItem('car', carId)] : ownItems);
}
