import { useNavigation, usePreventRemove } from '@react-navigation/native';
import type { RefObject } from 'react';
import { useDialogs } from '../components/ui/DialogProvider';

interface DiscardGuardOptions {
  title: string;
  message: string;
  /** While true, the screen closes without asking, because its content is being saved. */
  isSavingRef?: RefObject<boolean>;
}

/** Asks before the screen closes with unsaved input. */
export function useDiscardGuard(
  hasUnsavedInput: boolean,
  { isSavingRef, ...question }: DiscardGuardOptions,
): void {
  const navigation = useNavigation();
  const { confirmAction } = useDialogs();

  usePreventRemove(hasUnsavedInput, async ({ data }) => {
    const canClose =
      isSavingRef?.current ||
      (await confirmAction({
        ...question,
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
        isDestructive: true,
      }));
    if (canClose) {
      navigation.dispatch(data.action);
    }
  });
}
