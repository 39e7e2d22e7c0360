import type { GarageWrite } from '../garage/garageWrite';

export type OutboxWrite = GarageWrite;
