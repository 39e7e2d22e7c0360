import { v4 as generateId } from 'uuid';
import type { LocalMedia } from '../../platform/media';
import type { GaragePhoto } from '../../services/api/generated/endpoints';
import type { PhotoChanges } from '../../services/garage/partForms';
import type { AppThunk } from '../store';
import { cancelUpload, keepMedia } from '../uploads/uploadMedia';
import { deleteGarageRecord, deleteWithUndo, saveGarageRecords } from './garageEdits';
import { selectPhotos } from './garageSelectors';

type PhotoParent = Pick<GaragePhoto, 'carId' | 'modId'>;

/** Appends picked photos to a car's gallery, or to a mod. They show at once and upload later. */
export function addPhotos(
  { carId, modId }: PhotoParent,
  pickedItems: LocalMedia[],
): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const keptItems = await Promise.all(pickedItems.map(item => dispatch(keepMedia(item))));
    const firstPosition = (selectPhotos(getState(), modId ?? carId).at(-1)?.position ?? -1) + 1;
    const photos = keptItems.map(({ uri }, index) => ({
      id: generateId(),
      carId,
      modId,
      url: uri,
      position: firstPosition + index,
    }));
    dispatch(saveGarageRecords('photos', photos));
  };
}

export function movePhoto(photo: GaragePhoto, targetIndex: number): AppThunk {
  return (dispatch, getState) => {
    // `photo` may be older than the store's version, whose url changes after the upload.
    const photos = [...selectPhotos(getState(), photo.modId ?? photo.carId)];
    const currentIndex = photos.findIndex(({ id }) => id === photo.id);
    if (currentIndex === -1) {
      return;
    }
    photos.splice(targetIndex, 0, ...photos.splice(currentIndex, 1));
    const movedPhotos = photos.flatMap((item, position) =>
      item.position === position ? [] : { ...item, position },
    );
    dispatch(saveGarageRecords('photos', movedPhotos));
  };
}

/** Deletes a photo and cancels its upload. Returns a function that restores it. */
export function removePhoto(photoId: string): AppThunk<() => void> {
  return (dispatch, getState) => {
    const photo = getState().garage.photos[photoId];
    if (!photo) {
      return () => {};
    }
    cancelUpload(photo.url);
    return dispatch(deleteWithUndo('photos', photo));
  };
}

export function applyPhotoChanges(
  parent: PhotoParent,
  { addedItems, removedIds }: PhotoChanges,
): AppThunk<Promise<void>> {
  return dispatch => {
    for (const photoId of removedIds) {
      dispatch(deleteGarageRecord('photos', photoId));
    }
    return dispatch(addPhotos(parent, addedItems));
  };
}
