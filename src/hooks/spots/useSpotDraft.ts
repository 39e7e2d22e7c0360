import { CommonActions, useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { v4 as generateId } from 'uuid';
import {
  useCreateSpotMutation,
  useGetCatalogQuery,
  type CatalogModel,
  type Spot,
} from '../../services/api/generated/endpoints';
import { useAppDispatch } from '../../store/hooks';
import { releaseMedia, uploadMedia } from '../../store/uploads/uploadMedia';
import type { Coordinates } from '../../utils/geo';
import { useDiscardGuard } from '../useDiscardGuard';

const DRAFT_ROUTE_NAMES = ['SpotCamera', 'SpotForm'];

export interface SpotDetails {
  model: CatalogModel;
  year: number;
  coordinates: Coordinates;
}

/**
 * Holds the photo until it is saved or discarded, and returns the function that saves it. A retry
 * reuses the spot's id and a finished upload.
 */
export function useSpotDraft(photoUri: string): (details: SpotDetails) => Promise<void> {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { data: catalog } = useGetCatalogQuery();
  const [createSpot] = useCreateSpotMutation();
  const [spotId] = useState(() => generateId());
  const isSavedRef = useRef(false);

  useDiscardGuard(true, {
    title: 'Discard this photo?',
    message: "The spot hasn't been saved.",
    isSavingRef: isSavedRef,
  });
  useEffect(() => () => dispatch(releaseMedia(photoUri)), [dispatch, photoUri]);

  /** Replaces the camera and the form, so that Back returns to the screen that opened the camera. */
  function showResult(spot: Spot, model: CatalogModel): void {
    navigation.dispatch(state => {
      const routes = [
        ...state.routes.filter(route => !DRAFT_ROUTE_NAMES.includes(route.name)),
        { key: spot.id, name: 'SpotResult', params: { spot, model } },
      ];
      return CommonActions.reset({ ...state, routes, index: routes.length - 1 });
    });
  }

  return async function saveSpot({ model, year, coordinates }) {
    const { url: photoUrl } = await dispatch(uploadMedia(photoUri));
    const body = { id: spotId, catalogModelId: model.id, year, photoUrl, ...coordinates };
    const spot = await createSpot({ body }).unwrap();
    isSavedRef.current = true;
    if (navigation.isFocused()) {
      // After a lost response, the stored spot has the model of the first attempt.
      showResult(spot, catalog?.items.find(item => item.id === spot.catalogModelId) ?? model);
    }
  };
}
