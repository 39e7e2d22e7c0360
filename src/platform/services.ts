import { createContext, type ComponentType, type PropsWithChildren } from 'react';
import { useRequiredContext } from '../utils/context';
import type { BillingService } from './billing';
import type { DatePickerProps } from './datePicker';
import type {
  ConnectivityService,
  CrashReporter,
  HapticsService,
  LinkService,
  RegionSettings,
} from './device';
import type { LocationService } from './location';
import type { MapComponents } from './map';
import type { KeyValueStorage, SecretStorage } from './storage';

/** Every device capability that the app uses. An entry point chooses the implementations. */
export interface PlatformServices {
  /** The server's origin, without a trailing slash. */
  apiUrl: string;
  billing: BillingService;
  connectivity: ConnectivityService;
  crashReporter: CrashReporter;
  haptics: HapticsService;
  links: LinkService;
  location: LocationService;
  region: RegionSettings;
  secrets: SecretStorage;
  storage: KeyValueStorage;
  map: MapComponents;
  DatePicker: ComponentType<DatePickerProps>;
  SafeAreaProvider: ComponentType<PropsWithChildren>;
}

export const ServicesContext = createContext<PlatformServices | null>(null);

export function useServices(): PlatformServices {
  return useRequiredContext(ServicesContext, 'ServicesContext');
}
