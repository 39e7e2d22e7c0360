import { useMemo } from 'react';
import { isAccessError } from '../../services/api/apiError';
import {
  useGetCarQuery,
  type Car,
  type CarDetail,
  type UserSummary,
  type VisibleWishItem,
} from '../../services/api/generated/endpoints';
import type { LoggedMod } from '../../services/garage/buildRows';
import {
  selectCar,
  selectCarMods,
  selectCarWishItems,
  selectPhotosByParentId,
} from '../../store/garage/garageSelectors';
import { useAppSelector } from '../../store/hooks';
import { useGarageRefresh } from './useGarageRefresh';

/** A car with its log and its wishlist. */
export interface Build {
  car: Car;
  /** Null for the user's own car, which is the only kind that can be edited. */
  owner: UserSummary | null;
  mods: LoggedMod[];
  wishItems: VisibleWishItem[];
  /** By the id of the car or of a mod. */
  photoUrlsById: Record<string, string[]>;
}

function convertCarDetail({ owner, mods, wishItems, ...car }: CarDetail): Build {
  const photoUrlsById = Object.fromEntries(
    [car, ...mods].map(({ id, photoUrls }) => [id, photoUrls]),
  );
  return { car, owner, mods, wishItems, photoUrlsById };
}

function useOwnBuild(carId: string): Build | undefined {
  const car = useAppSelector(state => selectCar(state, carId));
  const mods = useAppSelector(state => selectCarMods(state, carId));
  const wishItems = useAppSelector(state => selectCarWishItems(state, carId));
  const photosByParentId = useAppSelector(selectPhotosByParentId);
  return useMemo(() => {
    const photoUrlsById = Object.fromEntries(
      Object.entries(photosByParentId).map(([id, photos]) => [id, photos.map(photo => photo.url)]),
    );
    return car && { car, owner: null, mods, wishItems, photoUrlsById };
  }, [car, mods, wishItems, photosByParentId]);
}

/** Reads the user's own car from the phone, and anyone else's from the server. */
export function useBuild(carId: string): { build?: Build; error?: unknown; refetch(): unknown } {
  const ownBuild = useOwnBuild(carId);
  const refreshGarage = useGarageRefresh();
  const { currentData, error, refetch } = useGetCarQuery(
    { carId },
    { skip: ownBuild !== undefined },
  );
  const fetchedBuild = useMemo(() => currentData && convertCarDetail(currentData), [currentData]);

  if (ownBuild) {
    return { build: ownBuild, refetch: refreshGarage };
  }
  return { build: isAccessError(error) ? undefined : fetchedBuild, error, refetch };
}
