import { createContext, type ComponentType, type PropsWithChildren } from 'react';
import { useRequiredContext } from '../utils/context';
import type { AppleSignInService } from './appleSignIn';
import type { BackgroundService } from './background';
import type { BillingService } from './billing';
import type { BluetoothService } from './bluetooth';
import type { CameraService } from './camera';
import type { DatePickerProps } from './datePicker';
import type {
  ConnectivityService,
  CrashReporter,
  HapticsService,
  LinkService,
  RegionSettings,
} from './device';
import type { DocumentsService } from './documents';
import type { LocationService } from './location';
import type { MapComponents } from './map';
import type { FileStorage, MediaPicker, VideoPlayerProps } from './media';
import type { Notifier, PushService } from './notifications';
import type { KeyValueStorage, SecretStorage } from './storage';
import type { WidgetService } from './widgets';

/** Every device capability that the app uses. An entry point chooses the implementations. */
export interface PlatformServices {
  /** The server's origin, without a trailing slash. */
  apiUrl: string;
  appleSignIn: AppleSignInService;
  background: BackgroundService;
  billing: BillingService;
  bluetooth: BluetoothService;
  camera: CameraService;
  connectivity: ConnectivityService;
  crashReporter: CrashReporter;
  documents: DocumentsService;
  files: FileStorage;
  haptics: HapticsService;
  links: LinkService;
  location: LocationService;
  mediaPicker: MediaPicker;
  notifier: Notifier;
  push: PushService;
  region: RegionSettings;
  hideLaunchScreen(): void;
  /** Applies the user's choice to what the system draws: pickers, share sheets and system bars. */
  setAppearance(appearance: 'system' | 'light' | 'dark'): void;
  secrets: SecretStorage;
  storage: KeyValueStorage;
  widgets: WidgetService;
  map: MapComponents;
  DatePicker: ComponentType<DatePickerProps>;
  SafeAreaProvider: ComponentType<PropsWithChildren>;
  VideoPlayer: ComponentType<VideoPlayerProps>;
}

export const ServicesContext = createContext<PlatformServices | null>(null);

export function useServices(): PlatformServices {
  return useRequiredContext(ServicesContext, 'ServicesContext');
}
