import { LIMITS } from '../api/generated/limits';

export const SPOT_ERROR_MESSAGES = {
  catalog_model_unknown: "That model isn't in the catalog, so it doesn't count as a rare spot.",
  spot_not_found: 'This spot has been deleted.',
  spot_year_out_of_range: "This model wasn't built in that year.",
  too_many_spots: `You can log ${LIMITS.spotsPerDay} spots a day. Try again later.`,
};
