import { useController } from 'react-hook-form';
import { useMediaPicker } from '../../hooks/useMediaPicker';
import type { PhotoChanges } from '../../services/garage/partForms';
import { selectPhotos } from '../../store/garage/garageSelectors';
import { useAppSelector } from '../../store/hooks';
import { MediaTray } from '../media/MediaTray';
import { Field } from '../ui';

interface PhotoFieldProps {
  /** The id of the car or the mod. */
  parentId: string;
  maxCount: number;
}

/** Edits the form's `photoChanges`. Needs a FormProvider. */
export function PhotoField({ parentId, maxCount }: PhotoFieldProps) {
  const pickMedia = useMediaPicker();
  const { field } = useController<{ photoChanges: PhotoChanges }, 'photoChanges'>({
    name: 'photoChanges',
  });
  const { addedItems, removedIds } = field.value;
  const savedItems = useAppSelector(state => selectPhotos(state, parentId))
    .filter(photo => !removedIds.includes(photo.id))
    .map(photo => ({ uri: photo.url, photoId: photo.id }));
  const items: { uri: string; photoId?: string }[] = [...savedItems, ...addedItems];

  function addItems(): void {
    pickMedia({
      maxPhotoCount: maxCount - items.length,
      onPick: pickedItems =>
        field.onChange({ removedIds, addedItems: [...addedItems, ...pickedItems] }),
    });
  }

  return (
    <Field label="Photos" isOptional>
      <MediaTray
        items={items}
        onAdd={items.length < maxCount ? addItems : undefined}
        onRemove={({ uri, photoId }) =>
          field.onChange({
            addedItems: addedItems.filter(item => item.uri !== uri),
            removedIds: photoId ? [...removedIds, photoId] : removedIds,
          })
        }
      />
    </Field>
  );
}
