import type { CruiseRole } from '../services/api/generated/endpoints';
import { AVATAR_COLORS } from './palette';

export const ROUTE_COLORS = { light: '#4F46E5', dark: '#818CF8' };

// Fills under a member's white initials. An inactive member has no live position.
export const [OWN_MEMBER_FILL, ...MEMBER_FILLS] = AVATAR_COLORS;
export const INACTIVE_MEMBER_FILL = '#64748B';

/** Dark on light in both themes, because some scanners cannot read an inverted code. */
export const QR_COLORS = { color: '#0F172A', backgroundColor: '#FFFFFF' };

/** `fill` sits under onBrightFill on the map. `tone` is for a Badge. */
export const CRUISE_ROLES = {
  lead: { label: 'Lead', fill: 'successFill', tone: 'success' },
  sweep: { label: 'Sweep', fill: 'warningFill', tone: 'warning' },
  member: undefined,
} as const satisfies Record<CruiseRole, unknown>;
