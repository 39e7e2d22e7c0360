import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useDialogs } from '../../components/ui';

/** Asks before the screen closes with a question that the server does not have. */
export function useUnsentQuestionGuard(hasUnsentQuestion: boolean): void {
  const navigation = useNavigation();
  const { confirmAction } = useDialogs();

  usePreventRemove(hasUnsentQuestion, async ({ data }) => {
    const canLeave = await confirmAction({
      title: 'Discard your question?',
      message: "It hasn't been answered yet.",
      confirmLabel: 'Discard',
      cancelLabel: 'Stay',
      isDestructive: true,
    });
    if (canLeave) {
      navigation.dispatch(data.action);
    }
  });
}
