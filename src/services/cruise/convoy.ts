import type { Coordinates } from '../../utils/geo';
import type { components } from '../api/generated/components';
import type { Cruise, CruiseMember } from '../api/generated/endpoints';

export type ConvoySnapshot = components['schemas']['ConvoySnapshot'];
export type MemberPosition = components['schemas']['MemberPosition'];

const SIGNAL_TIMEOUT_MS = 60_000;
const SPLIT_GAP_METERS = 2000;

export interface ReceivedSnapshot extends ConvoySnapshot {
  /** On the phone's clock. Only the time since then is used, so a wrong clock changes nothing. */
  receivedAtMs: number;
}

export interface ConvoyMember extends CruiseMember {
  /** The first name, or the handle where two members share a first name. */
  name: string;
  isMe: boolean;
  joinIndex: number;
  /** Null before the first position and while sharing is paused. */
  coordinates: Coordinates | null;
  positionAgeMs: number;
  isSignalLost: boolean;
  isOffRoute: boolean;
  /** To the car ahead. Null for the first car, without a position, and next to a lost signal. */
  gapMeters: number | null;
}

export interface Convoy {
  cruise: Cruise;
  /** In convoy order, followed by the members who have no position. */
  members: ConvoyMember[];
  /** The user's 1-based position in the convoy. */
  position: number | null;
  me?: ConvoyMember;
  ahead?: ConvoyMember;
  behind?: ConvoyMember;
  isSplit: boolean;
}

interface ConvoyInput {
  cruise: Cruise;
  snapshot: ReceivedSnapshot | null;
  userId: string | undefined;
  /** The user's own setting, which may not have reached the server yet. */
  isPaused: boolean;
  nowMs: number;
}

export function isSplitGap(gapMeters: number | null): boolean {
  return gapMeters !== null && gapMeters > SPLIT_GAP_METERS;
}

function getFirstName({ user }: CruiseMember): string {
  return user.displayName.split(' ')[0] || user.handle;
}

function getPositionAgeMs(
  position: MemberPosition | undefined,
  { snapshot, nowMs }: ConvoyInput,
): number {
  if (!snapshot || !position?.lastAt) {
    return 0;
  }
  const ageWhenSentMs = Date.parse(snapshot.at) - Date.parse(position.lastAt);
  return ageWhenSentMs + Math.max(0, nowMs - snapshot.receivedAtMs);
}

function buildMember(
  member: CruiseMember,
  reportedPosition: MemberPosition | undefined,
  input: ConvoyInput,
): ConvoyMember {
  const isMe = member.userId === input.userId;
  const isPaused = isMe ? input.isPaused : member.isPaused;
  const position = isPaused ? undefined : reportedPosition;
  const { lastLat: lat = null, lastLng: lng = null } = position ?? {};
  const positionAgeMs = getPositionAgeMs(position, input);
  return {
    ...member,
    name: getFirstName(member),
    isMe,
    joinIndex: input.cruise.members.indexOf(member),
    isPaused,
    coordinates: lat === null || lng === null ? null : { lat, lng },
    positionAgeMs,
    isSignalLost: positionAgeMs > SIGNAL_TIMEOUT_MS,
    isOffRoute: position?.isOffRoute ?? false,
    gapMeters: position?.gapMeters ?? null,
  };
}

function buildOrderedMembers(input: ConvoyInput): ConvoyMember[] {
  const { cruise, snapshot } = input;
  const positions = snapshot?.cruiseId === cruise.id ? snapshot.members : [];
  const indexesByUserId = new Map(positions.map(({ userId }, index) => [userId, index]));
  const getIndex = ({ userId }: CruiseMember): number => indexesByUserId.get(userId) ?? -1;

  const members = cruise.members.map(member =>
    buildMember(member, positions[getIndex(member)], input),
  );
  return [
    ...members.filter(member => member.coordinates).sort((a, b) => getIndex(a) - getIndex(b)),
    ...members.filter(member => !member.coordinates),
  ];
}

/** Joins the roster with the latest positions. They keep aging while no snapshot arrives. */
export function buildConvoy(input: ConvoyInput): Convoy {
  const orderedMembers = buildOrderedMembers(input);
  const names = orderedMembers.map(member => member.name);
  const members = orderedMembers.map((member, index) => {
    const isNameUnique = names.indexOf(member.name) === names.lastIndexOf(member.name);
    const isGapKnown = !member.isSignalLost && orderedMembers[index - 1]?.isSignalLost === false;
    return {
      ...member,
      name: isNameUnique ? member.name : `@${member.user.handle}`,
      gapMeters: isGapKnown ? member.gapMeters : null,
    };
  });

  const locatedMembers = members.filter(member => member.coordinates);
  const ownIndex = locatedMembers.findIndex(member => member.isMe);
  const isLocated = ownIndex >= 0;
  return {
    cruise: input.cruise,
    members,
    position: isLocated ? ownIndex + 1 : null,
    me: members.find(member => member.isMe),
    ahead: isLocated ? locatedMembers[ownIndex - 1] : undefined,
    behind: isLocated ? locatedMembers[ownIndex + 1] : undefined,
    isSplit: members.some(member => isSplitGap(member.gapMeters)),
  };
}
