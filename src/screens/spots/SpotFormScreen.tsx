import { useState } from 'react';
import { ModelSearch } from '../../components/spots/ModelSearch';
import { SpotDetailsForm } from '../../components/spots/SpotDetailsForm';
import { useSpotDraft } from '../../hooks/spots/useSpotDraft';
import { useSpotLocation } from '../../hooks/spots/useSpotLocation';
import type { RootStackScreenProps } from '../../navigation/types';
import type { CatalogModel } from '../../services/api/generated/endpoints';

export function SpotFormScreen({ route }: RootStackScreenProps<'SpotForm'>) {
  const { photoUri } = route.params;
  const saveSpot = useSpotDraft(photoUri);
  const location = useSpotLocation();
  const [searchText, setSearchText] = useState('');
  const [model, setModel] = useState<CatalogModel>();

  if (!model) {
    return (
      <ModelSearch
        photoUri={photoUri}
        searchText={searchText}
        onSearchTextChange={setSearchText}
        onSelect={setModel}
      />
    );
  }
  return (
    <SpotDetailsForm
      photoUri={photoUri}
      model={model}
      location={location}
      onChangeModel={() => setModel(undefined)}
      onSubmit={saveSpot}
    />
  );
}
