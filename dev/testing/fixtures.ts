import type { Car, Me, Meet, Mod, UserSummary } from '../../src/services/api/generated/endpoints';
import { DEFAULT_COORDINATES } from '../fakes/FakeLocation';

export function buildMe(overrides: Partial<Me> = {}): Me {
  return {
    id: 'user-1',
    email: 'alex@example.com',
    handle: 'alex',
    displayName: 'Alex Kim',
    bio: '',
    avatarUrl: null,
    homeCity: null,
    homeLocation: null,
    isPrivate: false,
    liveryId: null,
    premiumUntil: null,
    points: 0,
    createdAt: '2026-01-01T00:00:00.000Z',
    ...overrides,
  };
}

export function buildUserSummary(overrides: Partial<UserSummary> = {}): UserSummary {
  return { id: 'user-2', handle: 'maya', displayName: 'Maya Reyes', avatarUrl: null, ...overrides };
}

/** A meet that is live at the tests' start time, at the fake location. */
export function buildMeet(overrides: Partial<Meet> = {}): Meet {
  return {
    id: 'meet-1',
    hostId: 'user-2',
    host: buildUserSummary(),
    title: 'Cars & Coffee',
    type: 'coffee',
    ...DEFAULT_COORDINATES,
    placeName: 'South lot',
    timeZone: 'America/Chicago',
    startAt: '2027-01-09T13:00:00.000Z',
    endAt: '2027-01-09T16:00:00.000Z',
    status: 'live',
    description: '',
    visibility: 'public',
    rsvpCount: 0,
    presentCount: 0,
    isGoing: false,
    isCheckedIn: false,
    ...overrides,
  };
}

export function buildCar(overrides: Partial<Car> = {}): Car {
  return {
    id: 'car-1',
    ownerId: 'user-1',
    year: 2018,
    make: 'Subaru',
    model: 'WRX STI',
    trim: null,
    bodyStyle: 'sedan',
    paint: '#2563EB',
    showsPrices: false,
    createdAt: '2026-01-01T00:00:00.000Z',
    updatedAt: '2026-01-01T00:00:00.000Z',
    ...overrides,
  };
}

export function buildMod(overrides: Partial<Mod> = {}): Mod {
  return {
    id: 'mod-1',
    carId: 'car-1',
    name: 'Coilovers',
    category: 'suspension',
    priceCents: 125000,
    currency: 'USD',
    date: '2026-05-01',
    notes: null,
    updatedAt: '2026-05-01T00:00:00.000Z',
    ...overrides,
  };
}
