import { formatNumber } from '../../utils/locale';
import { LIMITS } from '../api/generated/limits';

export const GARAGE_ERROR_MESSAGES = {
  car_limit_reached: 'Free accounts keep two cars. Go Premium to add more.',
  car_photo_limit_reached: `A car can have up to ${LIMITS.photosPerCar} photos.`,
  date_in_future: "The date can't be in the future.",
  mod_limit_reached: `A car can have up to ${formatNumber(LIMITS.modsPerCar)} mods.`,
  mod_photo_limit_reached: `A mod can have up to ${LIMITS.photosPerMod} photos.`,
  wish_item_limit_reached: `A wishlist can have up to ${formatNumber(LIMITS.wishItemsPerCar)} parts.`,
  write_time_in_future: "Your phone's clock was ahead when you saved this.",
};
