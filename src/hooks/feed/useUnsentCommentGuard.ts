import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useDialogs } from '../../components/ui';

const CONFIRMATION = {
  title: 'Discard your comment?',
  message: "It hasn't been posted.",
  confirmLabel: 'Discard',
  cancelLabel: 'Keep writing',
  isDestructive: true,
};

/** Asks before the screen closes with text in the comment field. */
export function useUnsentCommentGuard(hasUnsentComment: boolean): void {
  const navigation = useNavigation();
  const { confirmAction } = useDialogs();

  usePreventRemove(hasUnsentComment, async ({ data }) => {
    if (await confirmAction(CONFIRMATION)) {
      navigation.dispatch(data.action);
    }
  });
}
