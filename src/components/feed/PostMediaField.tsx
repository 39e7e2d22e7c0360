import { useController, type Control } from 'react-hook-form';
import { useMediaPicker } from '../../hooks/useMediaPicker';
import type { LocalMedia } from '../../platform/media';
import { LIMITS } from '../../services/api/generated/limits';
import { getRemainingPhotoCount, type PostDraft } from '../../services/feed/postDraft';
import { useAppDispatch } from '../../store/hooks';
import { releaseMedia } from '../../store/uploads/uploadMedia';
import { MediaTray } from '../media/MediaTray';
import { Field } from '../ui';

export function PostMediaField({ control }: { control: Control<PostDraft> }) {
  const { value: media, onChange } = useController({ control, name: 'media' }).field;
  const dispatch = useAppDispatch();
  const pickMedia = useMediaPicker();
  const remainingPhotoCount = getRemainingPhotoCount(media);

  function addItems(pickedItems: LocalMedia[]): void {
    const newItems = pickedItems.filter(({ uri }) => !media.some(item => item.uri === uri));
    onChange([...media, ...newItems]);
  }

  function removeItem({ uri }: LocalMedia): void {
    dispatch(releaseMedia(uri));
    onChange(media.filter(item => item.uri !== uri));
  }

  function openPicker(): void {
    pickMedia({
      maxPhotoCount: remainingPhotoCount,
      allowsVideo: media.length === 0,
      onPick: addItems,
    });
  }

  return (
    <Field
      label="Photos or video"
      isLabelHidden
      hint={`Up to ${LIMITS.photosPerPost} photos, or one video of up to ${LIMITS.videoSeconds} seconds.`}
    >
      <MediaTray
        items={media}
        addLabel="Add photos or a video"
        onAdd={remainingPhotoCount > 0 ? openPicker : undefined}
        onRemove={removeItem}
      />
    </Field>
  );
}
