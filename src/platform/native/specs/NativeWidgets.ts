import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  saveSnapshot(json: string): void;
  reloadWidgets(): void;
  showCruiseActivity(canStart: boolean): void;
  endCruiseActivity(): void;
  /** Releases a link that a widget or the control opened on iOS before JavaScript was listening. */
  startLinkDelivery(): void;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeWidgets');
