import type { Route } from '../http/route.ts';
import type { Job } from '../jobs/jobRunner.ts';
import type { ClientEvent } from '../realtime/clientEvent.ts';
import { authJobs } from './auth/auth.jobs.ts';
import { authRoutes } from './auth/auth.routes.ts';
import { garageRoutes } from './garage/garage.routes.ts';
import { healthRoutes } from './health/health.routes.ts';
import { meRoutes } from './me/me.routes.ts';
import { attendanceRoutes } from './meets/attendance.routes.ts';
import { meetJobs } from './meets/meets.jobs.ts';
import { meetRoutes } from './meets/meets.routes.ts';
import { meetClientEvents } from './meets/meets.socket.ts';

export const routes: Route[] = [
  ...healthRoutes,
  ...authRoutes,
  ...meRoutes,
  ...meetRoutes,
  ...attendanceRoutes,
  ...garageRoutes,
];

export const clientEvents: ClientEvent[] = [...meetClientEvents];

export const jobs: Job[] = [...authJobs, ...meetJobs];
