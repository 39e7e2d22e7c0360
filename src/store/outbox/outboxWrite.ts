import type { GarageWrite } from '../garage/garageWrite';
import type { MessageWrite } from '../messages/messageWrite';

export type OutboxWrite = GarageWrite | MessageWrite;
