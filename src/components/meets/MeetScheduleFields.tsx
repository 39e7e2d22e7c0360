import { useState } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import type { MeetType } from '../../services/api/generated/endpoints';
import {
  getDefaultTimes,
  getTimeZoneHint,
  moveStart,
  type MeetFormOutput,
  type MeetFormValues,
} from '../../services/meets/meetForm';
import { formatWeeklyRepeat } from '../../utils/meetTime';
import { Field, RowGroup, SwitchRow } from '../ui';
import { DateTimeField } from './DateTimeField';
import { MeetTypePicker } from './MeetTypePicker';

interface MeetScheduleFieldsProps {
  control: Control<MeetFormValues, unknown, MeetFormOutput>;
  /** True if the times start as defaults. They then follow the type until the host edits them. */
  hasDefaultTimes: boolean;
}

/** The type, the times and the weekly repeat. */
export function MeetScheduleFields({ control, hasDefaultTimes }: MeetScheduleFieldsProps) {
  const type = useController({ control, name: 'type' }).field;
  const start = useController({ control, name: 'startAt' });
  const end = useController({ control, name: 'endAt' });
  const repeat = useController({ control, name: 'repeatsWeekly' }).field;
  const coordinates = useWatch({ control, name: 'coordinates' });
  const [followsType, setFollowsType] = useState(hasDefaultTimes);
  const times = { startAt: start.field.value, endAt: end.field.value };

  function setTimes({ startAt, endAt }: typeof times): void {
    start.field.onChange(startAt);
    end.field.onChange(endAt);
  }

  function editTimes(editedTimes: typeof times): void {
    setFollowsType(false);
    setTimes(editedTimes);
  }

  function changeType(value: MeetType): void {
    type.onChange(value);
    if (followsType) {
      setTimes(getDefaultTimes(value, new Date()));
    }
  }

  return (
    <>
      <Field label="Type">
        <MeetTypePicker value={type.value} onChange={changeType} />
      </Field>
      <DateTimeField
        label="Start"
        value={times.startAt}
        error={start.fieldState.error?.message}
        onChange={startAt => editTimes(moveStart(times, startAt))}
      />
      <DateTimeField
        label="End"
        hint={coordinates && getTimeZoneHint(times.startAt, coordinates)}
        value={times.endAt}
        error={end.fieldState.error?.message}
        onChange={endAt => editTimes({ ...times, endAt })}
      />
      <RowGroup>
        <SwitchRow
          icon="repeat"
          title="Repeat weekly"
          subtitle={formatWeeklyRepeat(times.startAt)}
          value={repeat.value}
          onChange={repeat.onChange}
        />
      </RowGroup>
    </>
  );
}
