import type { Meet } from '../../services/api/generated/endpoints';
import type { AttendeeListArg } from '../../services/api/meetLists';
import { formatNumber } from '../../utils/locale';
import { SegmentedControl } from '../ui';

export type AttendeeList = AttendeeListArg['list'];

export function getEmptyListText(
  list: AttendeeList,
  isEnded: boolean,
): { title: string; message: string } {
  if (list === 'rsvps') {
    return isEnded
      ? { title: 'No RSVPs', message: 'Nobody said they were going.' }
      : { title: 'No RSVPs yet', message: "Be the first to say you're going." };
  }
  return isEnded
    ? { title: 'No check-ins', message: 'Nobody checked in at this meet.' }
    : { title: 'Nobody has checked in', message: 'Cars show up here as they arrive.' };
}

interface AttendeeTabsProps {
  meet: Meet;
  isEnded: boolean;
  value: AttendeeList;
  onChange(list: AttendeeList): void;
}

export function AttendeeTabs({ meet, isEnded, ...controlProps }: AttendeeTabsProps) {
  const checkInLabel = isEnded
    ? `Came · ${formatNumber(meet.checkInCount)}`
    : `Here now · ${formatNumber(meet.presentCount)}`;
  return (
    <SegmentedControl
      segments={[
        { value: 'check-ins', label: checkInLabel },
        {
          value: 'rsvps',
          label: `${isEnded ? 'RSVPs' : 'Going'} · ${formatNumber(meet.rsvpCount)}`,
        },
      ]}
      {...controlProps}
    />
  );
}
