import type { BackgroundService } from '../background';

export function createBackground(): BackgroundService {
  return {};
}
