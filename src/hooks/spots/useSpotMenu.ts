import { useDialogs, useToast, type MenuItem } from '../../components/ui';
import { useDeleteSpotMutation, type Spot } from '../../services/api/generated/endpoints';
import { selectMe } from '../../store/account/accountSlice';
import { useAppSelector } from '../../store/hooks';
import { useReportMenuItem } from '../useReportMenuItem';

/** Returns a function that opens the spot's menu. */
export function useSpotMenu(spot: Spot): () => void {
  const isOwnSpot = useAppSelector(selectMe).id === spot.userId;
  const { showMenu, confirmAction } = useDialogs();
  const { showToast, showError } = useToast();
  const buildReportItem = useReportMenuItem();
  const [deleteSpot] = useDeleteSpotMutation();

  async function confirmDeletion(): Promise<void> {
    const loss =
      spot.pointsAwarded > 0 ? `the photo and its ${spot.pointsAwarded} points` : 'the photo';
    const isConfirmed = await confirmAction({
      title: 'Delete this spot?',
      message: `You'll lose ${loss}. This can't be undone.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) {
      await deleteSpot({ spotId: spot.id }).unwrap();
      showToast('Spot deleted.');
    }
  }

  const deleteItem: MenuItem = {
    label: 'Delete spot',
    icon: 'trash-outline',
    isDestructive: true,
    onPress: () => confirmDeletion().catch(showError),
  };
  return () =>
    showMenu('Spot options', [isOwnSpot ? deleteItem : buildReportItem('spot', spot.id)]);
}
