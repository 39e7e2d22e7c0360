import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import type { UseFormGetValues } from 'react-hook-form';
import { useToast } from '../../components/ui';
import type { PostDraft } from '../../services/feed/postDraft';
import { publishPost } from '../../store/feed/publishPost';
import { useAppDispatch } from '../../store/hooks';
import { releaseMedia } from '../../store/uploads/uploadMedia';

/** Returns the composer's submit handler. Closing the composer does not cancel a running upload. */
export function usePostSubmit(
  getValues: UseFormGetValues<PostDraft>,
): (draft: PostDraft) => Promise<void> {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { showToast } = useToast();
  const isPublishingRef = useRef(false);

  useEffect(
    () => () => {
      if (!isPublishingRef.current) {
        getValues('media').forEach(({ uri }) => dispatch(releaseMedia(uri)));
      }
    },
    [dispatch, getValues],
  );

  async function submitPost(draft: PostDraft): Promise<void> {
    isPublishingRef.current = true;
    try {
      await dispatch(publishPost(draft));
      showToast('Posted.', {
        label: 'View',
        onPress: () => navigation.navigate('PostDetail', { postId: draft.id }),
      });
      if (navigation.isFocused()) {
        navigation.goBack();
      }
    } catch (error) {
      if (navigation.isFocused()) {
        throw error;
      }
      showToast("Your post didn't go through.", {
        label: 'Retry',
        onPress: () => submitPost(draft),
      });
    } finally {
      isPublishingRef.current = false;
    }
  }

  return submitPost;
}
