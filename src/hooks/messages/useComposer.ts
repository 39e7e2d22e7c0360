import { useRef, useState } from 'react';
import { useToast } from '../../components/ui';
import type { LocalMedia } from '../../platform/media';
import { longTextRule } from '../../services/formRules';
import { useAppDispatch } from '../../store/hooks';
import { draftChanged, selectDraft } from '../../store/messages/messagesSlice';
import { queueAttachments, queueMessage } from '../../store/messages/outgoingMessages';
import { useDiscardGuard } from '../useDiscardGuard';
import { useMediaPicker } from '../useMediaPicker';
import { useRuntime } from '../useRuntime';

const MAX_ATTACHMENT_COUNT = 10;
/** Each saved draft is a write to device storage, so a keystroke does not cause one. */
const DRAFT_SAVE_DELAY_MS = 500;

interface Composer {
  text: string;
  textError: string | undefined;
  attachments: LocalMedia[];
  canAttach: boolean;
  canSend: boolean;
  changeText(text: string): void;
  addAttachments(): void;
  removeAttachment(attachment: LocalMedia): void;
  sendDraft(): Promise<void>;
}

function useDraftText(threadId: string): [string, (text: string) => void] {
  const { store } = useRuntime();
  const [text, setText] = useState(() => selectDraft(store.getState(), threadId));
  const saveTimerRef = useRef<ReturnType<typeof setTimeout>>(undefined);

  function changeText(newText: string): void {
    const saveDraft = () => store.dispatch(draftChanged({ threadId, text: newText }));
    setText(newText);
    clearTimeout(saveTimerRef.current);
    if (newText === '') {
      saveDraft();
    } else {
      // The timer outlives the screen, so that leaving right after a keystroke keeps the draft.
      saveTimerRef.current = setTimeout(saveDraft, DRAFT_SAVE_DELAY_MS);
    }
  }

  return [text, changeText];
}

/** A thread's draft. Its text is saved; attachments are temporary files, so leaving with one asks first. */
export function useComposer(threadId: string): Composer {
  const dispatch = useAppDispatch();
  const pickMedia = useMediaPicker();
  const { showToast } = useToast();
  const [text, changeText] = useDraftText(threadId);
  const [attachments, setAttachments] = useState<LocalMedia[]>([]);
  const [isCopyingFiles, setIsCopyingFiles] = useState(false);

  const parsedText = longTextRule.safeParse(text);
  const canSend =
    parsedText.success && !isCopyingFiles && (parsedText.data !== '' || attachments.length > 0);

  useDiscardGuard(attachments.length > 0, {
    title: 'Discard attachments?',
    message: "The photos and videos you picked haven't been sent.",
  });

  async function sendDraft(): Promise<void> {
    if (attachments.length > 0) {
      setIsCopyingFiles(true);
      try {
        await dispatch(queueAttachments(threadId, attachments));
        setAttachments([]);
      } catch {
        showToast("Couldn't save the attachment. Free up some storage and try again.");
        return;
      } finally {
        setIsCopyingFiles(false);
      }
    }
    if (parsedText.data) {
      dispatch(queueMessage(threadId, { text: parsedText.data }));
      changeText('');
    }
  }

  return {
    text,
    textError: parsedText.error?.issues[0]?.message,
    attachments,
    canAttach: attachments.length < MAX_ATTACHMENT_COUNT,
    canSend,
    changeText,
    addAttachments: () =>
      pickMedia({
        maxPhotoCount: MAX_ATTACHMENT_COUNT - attachments.length,
        allowsVideo: true,
        onPick: items => setAttachments(current => [...current, ...items]),
      }),
    removeAttachment: attachment => setAttachments(attachments.filter(item => item !== attachment)),
    sendDraft,
  };
}
