import { Platform } from 'react-native';
import { buildAppLink } from '../../utils/appLinks';
import { formatDate } from '../../utils/locale';
import { formatMeetTime } from '../../utils/meetTime';
import type { MeetSummary } from '../api/generated/endpoints';

/** The address that shows the meet's coordinates in the phone's maps app. */
export function buildMapsUrl({ lat, lng, placeName }: MeetSummary): string {
  const point = `${lat.toFixed(6)},${lng.toFixed(6)}`;
  // Parentheses delimit the label of a geo: address, and encodeURIComponent keeps them.
  const label = encodeURIComponent(placeName).replaceAll('(', '%28').replaceAll(')', '%29');
  return Platform.OS === 'android'
    ? `geo:${point}?q=${point}(${label})`
    : `https://maps.apple.com/?ll=${point}&q=${label}`;
}

/** Gives the date in full, because the message may be read on another day. */
export function buildShareText({ id, title, placeName, startAt, timeZone }: MeetSummary): string {
  const day = formatDate(startAt, { weekday: 'short', month: 'short', day: 'numeric', timeZone });
  return [
    title,
    `${day}, ${formatMeetTime(startAt, timeZone)} · ${placeName}`,
    buildAppLink(`meets/${id}`),
  ].join('\n');
}
