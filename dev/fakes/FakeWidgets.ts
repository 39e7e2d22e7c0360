import type { WidgetCruise, WidgetService, WidgetSnapshot } from '../../src/platform/widgets';

export class FakeWidgets implements WidgetService {
  snapshot: WidgetSnapshot | undefined;
  /** What the Live Activity shows, or null if none is running. */
  activity: WidgetCruise | null = null;
  saveCount = 0;
  reloadCount = 0;

  saveSnapshot(snapshot: WidgetSnapshot): void {
    this.snapshot = snapshot;
    this.saveCount += 1;
  }

  reloadWidgets(): void {
    this.reloadCount += 1;
  }

  showCruiseActivity(canStart: boolean): void {
    if (this.activity || canStart) {
      this.activity = this.snapshot?.cruise ?? null;
    }
  }

  endCruiseActivity(): void {
    this.activity = null;
  }
}
