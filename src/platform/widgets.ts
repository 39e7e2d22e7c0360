// ios/HoodpinCommon/WidgetSnapshot.swift and Android's SnapshotStore.kt read these types as JSON.
// Times are epoch milliseconds. Labels are absolute, because they stay on screen for days.

/** A point on the in-car map. */
export interface WidgetPlace {
  title: string;
  subtitle: string;
  lat: number;
  lng: number;
  expiresAt: number;
}

export interface WidgetMeet {
  title: string;
  type: string;
  placeName: string;
  dayLabel: string;
  timeLabel: string;
  startAt: number;
  endAt: number;
  url: string;
}

/** Holds no price, because iOS also shows Home Screen widgets while the phone is locked. */
export interface WidgetCar {
  title: string;
  modCountLabel: string;
  plannedCountLabel: string;
  latestModName: string | null;
  url: string;
}

export interface WidgetCruiseStatus {
  gapTitle: string;
  gapLabel: string;
  positionLabel: string;
  alert: string | null;
}

export interface WidgetCruise {
  name: string;
  url: string;
  status: WidgetCruiseStatus;
  members: WidgetPlace[];
  staleAt: number;
}

export interface WidgetSnapshot {
  /** Soonest first. A widget shows the first that has not ended. */
  nextMeets: WidgetMeet[];
  nearbyMeets: WidgetPlace[];
  featuredCar: WidgetCar | null;
  cruise: WidgetCruise | null;
}

export interface WidgetService {
  saveSnapshot(snapshot: WidgetSnapshot): void;
  /** iOS gives a widget a daily budget of reloads. */
  reloadWidgets(): void;
  /** Shows the saved cruise as a Live Activity. Only an app in the foreground can start one. */
  showCruiseActivity(canStart: boolean): void;
  endCruiseActivity(): void;
}
