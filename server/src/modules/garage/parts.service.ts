import type { AppContext } from '../../context.ts';
import type { Queryable } from '../../db/pool.ts';
import { NotFoundError } from '../../http/errors.ts';
import { LIMITS } from '../../limits.ts';
import { attachMedia } from '../media/media.service.ts';
import type { GaragePhoto, Tombstone, WishItem } from './garage.schemas.ts';
import { applyWrite } from './lastWriteWins.ts';
import { assertBelowLimit, findParentDeletionTime } from './partRules.ts';
import { selectOwnPhoto, selectPhotoCount, upsertPhoto } from './photos.queries.ts';
import { selectTombstone } from './tombstones.queries.ts';
import { selectOwnWishItem, selectWishItemCount, upsertWishItem } from './wishItems.queries.ts';

export function saveWishItem(
  context: AppContext,
  ownerId: string,
  item: WishItem,
): Promise<WishItem | Tombstone> {
  return applyWrite(context, {
    ownerId,
    incoming: item,
    selectRecord: selectOwnWishItem,
    async apply(transaction, stored) {
      const deletedAt = await findParentDeletionTime(transaction, ownerId, item);
      if (deletedAt) {
        return { id: item.id, deletedAt };
      }
      if (!stored) {
        const itemCount = await selectWishItemCount(transaction, item.carId);
        assertBelowLimit('wish_item', itemCount, LIMITS.wishItemsPerCar);
      }
      const saved = await upsertWishItem(transaction, item);
      if (!saved) {
        throw new NotFoundError('wish_item', item.id);
      }
      return saved;
    },
  });
}

async function assertCanAddPhoto(transaction: Queryable, photo: GaragePhoto): Promise<void> {
  const photoCount = await selectPhotoCount(transaction, photo);
  if (photo.modId) {
    assertBelowLimit('mod_photo', photoCount, LIMITS.photosPerMod);
  } else {
    assertBelowLimit('car_photo', photoCount, LIMITS.photosPerCar);
  }
}

export function savePhoto(
  context: AppContext,
  ownerId: string,
  photo: GaragePhoto,
): Promise<GaragePhoto | Tombstone> {
  return applyWrite(context, {
    ownerId,
    incoming: photo,
    selectRecord: selectOwnPhoto,
    async apply(transaction, stored) {
      // A deleted photo's file is gone, so not even a newer write restores the photo.
      const tombstone = await selectTombstone(transaction, ownerId, photo.id);
      const deletedAt =
        tombstone?.deletedAt ?? (await findParentDeletionTime(transaction, ownerId, photo));
      if (deletedAt) {
        return { id: photo.id, deletedAt };
      }
      if (!stored) {
        await assertCanAddPhoto(transaction, photo);
        await attachMedia(transaction, {
          url: photo.url,
          uploaderId: ownerId,
          recordId: photo.id,
          type: 'image',
        });
      }
      const saved = await upsertPhoto(transaction, photo);
      if (!saved) {
        throw new NotFoundError('photo', photo.id);
      }
      return saved;
    },
  });
}
