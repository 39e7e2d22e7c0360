import { useMemo } from 'react';
import { isAccessError } from '../../services/api/apiError';
import {
  useGetCatalogQuery,
  useGetCollectionQuery,
  type SpotCollection,
} from '../../services/api/generated/endpoints';
import { buildCollectionItems, type CollectionItem } from '../../services/spots/collection';

export type LoadedCollection = SpotCollection & { items: CollectionItem[] };

interface CollectionQuery {
  /** Undefined until both queries have loaded, and after access was lost. */
  collection: LoadedCollection | undefined;
  error: unknown;
  refetch(): Promise<unknown>;
}

/** Joins a user's spotted models with the catalog. */
export function useCollection(userId: string): CollectionQuery {
  const catalogQuery = useGetCatalogQuery();
  const collectionQuery = useGetCollectionQuery({ userId });
  const catalog = catalogQuery.data;
  const summary = isAccessError(collectionQuery.error) ? undefined : collectionQuery.currentData;

  const collection = useMemo(
    () =>
      catalog &&
      summary && { ...summary, items: buildCollectionItems(catalog.items, summary.models) },
    [catalog, summary],
  );
  return {
    collection,
    error: collectionQuery.error ?? catalogQuery.error,
    refetch: () => Promise.all([catalogQuery.refetch(), collectionQuery.refetch()]),
  };
}
