import type { WidgetService } from '../widgets';
import NativeWidgets from './specs/NativeWidgets';

export const widgets: WidgetService = {
  saveSnapshot: snapshot => NativeWidgets.saveSnapshot(JSON.stringify(snapshot)),
  reloadWidgets: () => NativeWidgets.reloadWidgets(),
  showCruiseActivity: canStart => NativeWidgets.showCruiseActivity(canStart),
  endCruiseActivity: () => NativeWidgets.endCruiseActivity(),
};
