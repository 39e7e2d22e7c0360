import type { Meet } from '../../services/api/generated/endpoints';
import { selectCars } from '../garage/garageSelectors';
import type { RootState } from '../rootReducer';

/** The car that an RSVP or check-in names: the one chosen for this meet, else for the last, else the first. */
export function selectMeetCarId(state: RootState, meet: Meet): string | null {
  if (meet.isGoing || meet.isCheckedIn) {
    return meet.myCarId;
  }
  const cars = selectCars(state);
  return (cars.find(car => car.id === state.meets.lastCarId) ?? cars[0])?.id ?? null;
}
