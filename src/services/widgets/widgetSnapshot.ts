import type { WidgetCar, WidgetCruise, WidgetMeet, WidgetPlace } from '../../platform/widgets';
import { buildAppLink } from '../../utils/appLinks';
import { formatCarTitle } from '../../utils/carName';
import { formatDistance, type UnitSystem } from '../../utils/distance';
import { formatDate, formatNumber } from '../../utils/locale';
import { formatMeetTime } from '../../utils/meetTime';
import { formatCount, joinDetails } from '../../utils/text';
import { MINUTE_MS } from '../../utils/time';
import type { Car, MeetSummary, Mod, WishItem } from '../api/generated/endpoints';
import type { Convoy } from '../cruise/convoy';
import { describeLostSignals, describeMember, getMainGap } from '../cruise/convoyText';

const MAX_NEXT_MEET_COUNT = 5;
/** The limit of CarPlay's point-of-interest template. */
const MAX_PLACE_COUNT = 12;

function sortBySoonest(meets: MeetSummary[]): MeetSummary[] {
  const meetsById = new Map(meets.map(meet => [meet.id, meet]));
  return [...meetsById.values()]
    .filter(meet => !meet.isCancelled)
    .sort((a, b) => Date.parse(a.startAt) - Date.parse(b.startAt));
}

function buildWidgetMeet({
  id,
  title,
  type,
  placeName,
  startAt,
  endAt,
  timeZone,
}: MeetSummary): WidgetMeet {
  return {
    title,
    type,
    placeName,
    dayLabel: formatDate(startAt, { month: 'short', day: 'numeric', timeZone }),
    timeLabel: formatMeetTime(startAt, timeZone),
    startAt: Date.parse(startAt),
    endAt: Date.parse(endAt),
    url: buildAppLink(`meets/${id}`),
  };
}

/** `meets` may list a meet twice, if the user hosts it and is going. */
export function buildNextMeets(meets: MeetSummary[]): WidgetMeet[] {
  return sortBySoonest(meets).slice(0, MAX_NEXT_MEET_COUNT).map(buildWidgetMeet);
}

export function buildNearbyMeets(meets: MeetSummary[]): WidgetPlace[] {
  return sortBySoonest(meets)
    .slice(0, MAX_PLACE_COUNT)
    .map(meet => {
      const { title, dayLabel, timeLabel, placeName, endAt } = buildWidgetMeet(meet);
      return {
        title,
        subtitle: joinDetails(dayLabel, timeLabel, placeName),
        lat: meet.lat,
        lng: meet.lng,
        expiresAt: endAt,
      };
    });
}

/** Features the car with the latest mod, or else the first car. */
export function buildFeaturedCar(
  cars: Car[],
  mods: Mod[],
  wishItems: WishItem[],
): WidgetCar | null {
  const latestMod = mods.reduce<Mod | undefined>(
    (latest, mod) => (latest && latest.date >= mod.date ? latest : mod),
    undefined,
  );
  const car = cars.find(({ id }) => id === latestMod?.carId) ?? cars[0];
  if (!car) {
    return null;
  }
  const countParts = (parts: { carId: string }[]) =>
    parts.filter(part => part.carId === car.id).length;
  return {
    title: formatCarTitle(car),
    modCountLabel: formatCount(countParts(mods), 'mod'),
    plannedCountLabel: `${formatNumber(countParts(wishItems))} planned`,
    latestModName: latestMod?.name ?? null,
    url: buildAppLink(`cars/${car.id}`),
  };
}

/** The cars around the user, by name: Android Auto updates a list only while its titles stay the same. */
function buildMemberPlaces(
  { members, position }: Convoy,
  units: UnitSystem,
  expiresAt: number,
): WidgetPlace[] {
  const firstIndex = Math.max(
    0,
    Math.min((position ?? 0) - MAX_PLACE_COUNT / 2, members.length - MAX_PLACE_COUNT),
  );
  return members
    .slice(firstIndex, firstIndex + MAX_PLACE_COUNT)
    .flatMap(member => {
      const gapLabel =
        member.gapMeters !== null && `Gap ${formatDistance(member.gapMeters, units)}`;
      const subtitle = joinDetails(describeMember(member), gapLabel) || 'In the convoy';
      return member.coordinates
        ? { title: member.name, subtitle, ...member.coordinates, expiresAt }
        : [];
    })
    .sort((a, b) => a.title.localeCompare(b.title));
}

export function buildWidgetCruise(convoy: Convoy, units: UnitSystem, nowMs: number): WidgetCruise {
  const { label, gapMeters } = getMainGap(convoy);
  const staleAt = nowMs + MINUTE_MS;
  return {
    name: convoy.cruise.name,
    url: buildAppLink(`cruises/${convoy.cruise.id}`),
    status: {
      gapTitle: label,
      gapLabel: gapMeters === null ? '—' : formatDistance(gapMeters, units),
      positionLabel: `${convoy.position ?? '—'} / ${convoy.members.length}`,
      alert: convoy.isSplit
        ? 'Convoy split. Regroup when safe.'
        : (describeLostSignals(convoy) ?? null),
    },
    members: buildMemberPlaces(convoy, units, staleAt),
    staleAt,
  };
}
