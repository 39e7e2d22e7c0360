import { skipToken } from '@reduxjs/toolkit/query';
import { useController, useWatch, type Control } from 'react-hook-form';
import { useLinkableMeets } from '../../hooks/feed/useLinkableMeets';
import { useNow } from '../../hooks/useNow';
import { useGetMeetQuery } from '../../services/api/generated/endpoints';
import type { PostDraft } from '../../services/feed/postDraft';
import { selectCarSummaries } from '../../store/garage/garageSelectors';
import { useAppSelector } from '../../store/hooks';
import { MEET_TYPES } from '../../theme/meetTypes';
import { formatCarTitle } from '../../utils/carName';
import { formatMeetDay } from '../../utils/meetTime';
import { formatCount, joinDetails } from '../../utils/text';
import { SelectField, useDialogs, useToast, type IconName, type MenuItem } from '../ui';

interface LinkOption extends Pick<MenuItem, 'label' | 'description' | 'icon'> {
  id: string;
}

interface LinkFieldProps {
  control: Control<PostDraft>;
  name: 'carId' | 'meetId';
  label: string;
  icon: IconName;
  options: LinkOption[];
  /** Names a selected record that is not among `options`. */
  fallbackValue?: string;
  emptyMessage: string;
}

function LinkField({
  control,
  name,
  label,
  icon,
  options,
  fallbackValue,
  emptyMessage,
}: LinkFieldProps) {
  const { field, fieldState } = useController({ control, name });
  const { showMenu } = useDialogs();
  const { showToast } = useToast();
  const prompt = `Link a ${label.toLowerCase()}`;

  function openMenu(): void {
    const items: MenuItem[] = options.map(({ id, ...option }) => ({
      ...option,
      isSelected: id === field.value,
      onPress: () => field.onChange(id),
    }));
    if (field.value) {
      items.unshift({ label: 'Remove link', icon: 'close', onPress: () => field.onChange(null) });
    }
    if (items.length > 0) {
      showMenu(prompt, items);
    } else {
      showToast(emptyMessage);
    }
  }

  return (
    <SelectField
      label={label}
      isOptional
      icon={icon}
      value={options.find(option => option.id === field.value)?.label ?? fallbackValue}
      placeholder={prompt}
      error={fieldState.error?.message}
      onPress={openMenu}
    />
  );
}

export function CarLinkField({ control }: Pick<LinkFieldProps, 'control'>) {
  const options = useAppSelector(selectCarSummaries).map((car): LinkOption => ({
    id: car.id,
    label: formatCarTitle(car),
    description: joinDetails(car.trim, formatCount(car.modCount, 'mod')),
    icon: 'car-sport',
  }));
  return (
    <LinkField
      control={control}
      name="carId"
      label="Car"
      icon="car-sport-outline"
      options={options}
      emptyMessage="Add a car to your garage to link it."
    />
  );
}

export function MeetLinkField({ control }: Pick<LinkFieldProps, 'control'>) {
  const nowMs = useNow();
  const meetId = useWatch({ control, name: 'meetId' });
  const { currentData: selectedMeet } = useGetMeetQuery(meetId ? { meetId } : skipToken);
  const options = useLinkableMeets(nowMs).map((meet): LinkOption => ({
    id: meet.id,
    label: meet.title,
    description: joinDetails(formatMeetDay(meet, nowMs), meet.placeName),
    icon: MEET_TYPES[meet.type].icon,
  }));
  return (
    <LinkField
      control={control}
      name="meetId"
      label="Meet"
      icon="location-outline"
      options={options}
      fallbackValue={selectedMeet?.title}
      emptyMessage="Meets you host or go to can be linked here."
    />
  );
}
