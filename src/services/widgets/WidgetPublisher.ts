import type { WidgetService, WidgetSnapshot } from '../../platform/widgets';

/** CarPlay allows a driving-task app one refresh per 10 s, and a Live Activity needs no more. */
const CRUISE_UPDATE_INTERVAL_MS = 10_000;

export const EMPTY_SNAPSHOT: WidgetSnapshot = {
  nextMeets: [],
  nearbyMeets: [],
  featuredCar: null,
  cruise: null,
};

function getWidgetKey({ nextMeets, featuredCar }: WidgetSnapshot): string {
  return JSON.stringify([nextMeets, featuredCar]);
}

/** Covers everything but a cruise's gaps and positions, which change every second. */
function getUnthrottledKey(snapshot: WidgetSnapshot, isForeground: boolean): string {
  const { nearbyMeets, cruise } = snapshot;
  return JSON.stringify([
    getWidgetKey(snapshot),
    nearbyMeets,
    cruise?.url,
    cruise?.status.alert,
    isForeground,
  ]);
}

/** Passes snapshots to the system's surfaces no more often than each needs them. */
export class WidgetPublisher {
  private widgetKey = '';
  private unthrottledKey = '';
  private publishedAtMs = 0;

  constructor(private readonly widgets: WidgetService) {}

  publishSnapshot(snapshot: WidgetSnapshot, isForeground: boolean): void {
    const unthrottledKey = getUnthrottledKey(snapshot, isForeground);
    const isCruiseUpdateDue =
      snapshot.cruise !== null && Date.now() - this.publishedAtMs >= CRUISE_UPDATE_INTERVAL_MS;
    if (unthrottledKey === this.unthrottledKey && !isCruiseUpdateDue) {
      return;
    }
    this.unthrottledKey = unthrottledKey;
    this.publishedAtMs = Date.now();
    this.widgets.saveSnapshot(snapshot);

    const widgetKey = getWidgetKey(snapshot);
    if (widgetKey !== this.widgetKey) {
      this.widgetKey = widgetKey;
      this.widgets.reloadWidgets();
    }
    if (snapshot.cruise) {
      this.widgets.showCruiseActivity(isForeground);
    } else {
      this.widgets.endCruiseActivity();
    }
  }
}
