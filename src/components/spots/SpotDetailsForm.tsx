import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import type { SpotDetails } from '../../hooks/spots/useSpotDraft';
import type { SpotLocation } from '../../hooks/spots/useSpotLocation';
import type { CatalogModel } from '../../services/api/generated/endpoints';
import { createSpotFormSchema, getInitialYear } from '../../services/spots/spotForm';
import { MediaImage } from '../media/MediaImage';
import { UploadProgress } from '../media/UploadProgress';
import { Banner, Button, FormScreen, FormTextField } from '../ui';
import { LocationDeniedBanner } from './LocationDeniedBanner';
import { ModelCard } from './ModelCard';
import { SpotMap } from './SpotMap';

interface SpotDetailsFormProps {
  photoUri: string;
  model: CatalogModel;
  location: SpotLocation;
  onChangeModel(): void;
  onSubmit(details: SpotDetails): Promise<void>;
}

function MissingLocationBanner({ isDenied, enableLocation }: SpotLocation) {
  return isDenied ? (
    <LocationDeniedBanner onEnable={enableLocation} />
  ) : (
    <Banner icon="locate" message="Finding your location…" />
  );
}

export function SpotDetailsForm({
  photoUri,
  model,
  location,
  onChangeModel,
  onSubmit,
}: SpotDetailsFormProps) {
  const form = useForm({
    resolver: zodResolver(createSpotFormSchema(model, new Date())),
    defaultValues: { year: getInitialYear(model) },
  });

  async function submitDetails({ year }: { year: number }): Promise<void> {
    if (location.coordinates) {
      await onSubmit({ model, year, coordinates: location.coordinates });
    } else {
      form.setError('root', { message: "This spot can't be saved without your location." });
    }
  }

  return (
    <FormScreen
      title="New spot"
      submitLabel="Save spot"
      form={form}
      onSubmit={submitDetails}
      hasDiscardGuard={false}
    >
      {!location.coordinates && <MissingLocationBanner {...location} />}
      <ModelCard
        model={model}
        action={
          <Button
            variant="secondary"
            isCompact
            label="Change"
            disabled={form.formState.isSubmitting}
            onPress={onChangeModel}
          />
        }
      >
        <MediaImage source={photoUri} />
        <UploadProgress uri={photoUri} />
      </ModelCard>
      <FormTextField
        control={form.control}
        name="year"
        label="Year"
        hint="Your best guess is fine."
        keyboardType="number-pad"
        maxLength={4}
      />
      {location.coordinates && <SpotMap locations={[location.coordinates]} isExact height={112} />}
    </FormScreen>
  );
}
