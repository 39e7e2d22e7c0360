import type { ClientEvent } from '../../realtime/clientEvent.ts';

export const cruiseClientEvents: ClientEvent[] = [];
