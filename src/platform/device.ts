import type { Unsubscribe } from '../utils/listeners';

export type PermissionStatus = 'undetermined' | 'granted' | 'denied';

export interface ConnectivityService {
  isOnline(): boolean;
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface CrashReporter {
  reportError(error: unknown): void;
}

export type HapticPattern = 'selection' | 'success' | 'warning';

export interface HapticsService {
  playPattern(pattern: HapticPattern): void;
}

export interface LinkService {
  /** Reports the link that launched the app, then each link that arrives while it runs. */
  subscribe(listener: (url: string) => void): Unsubscribe;
  openUrl(url: string): Promise<void>;
  openSettings(): Promise<void>;
  shareText(message: string): Promise<void>;
}

export interface RegionSettings {
  currency: string;
  usesMetricSystem: boolean;
}
