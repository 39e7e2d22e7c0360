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
import { mediaJobs } from './media/media.jobs.ts';
import { mediaRoutes } from './media/media.routes.ts';
import { notificationRoutes } from './notifications/notifications.routes.ts';
import { reportRoutes } from './reports/reports.routes.ts';
import { peopleRoutes } from './people/people.routes.ts';
import { accountRoutes } from './account/account.routes.ts';
import { postRoutes } from './posts/posts.routes.ts';
import { clubRoutes } from './clubs/clubs.routes.ts';
import { messageRoutes } from './messages/messages.routes.ts';
import { cruiseRoutes } from './cruises/cruises.routes.ts';
import { spotRoutes } from './spots/spots.routes.ts';
import { premiumRoutes } from './premium/premium.routes.ts';
import { assistantRoutes } from './assistant/assistant.routes.ts';
import { messageClientEvents } from './messages/messages.socket.ts';
import { cruiseClientEvents } from './cruises/cruises.socket.ts';
import { cruiseJobs } from './cruises/cruises.jobs.ts';

export const routes: Route[] = [
  ...healthRoutes,
  ...authRoutes,
  ...meRoutes,
  ...meetRoutes,
  ...attendanceRoutes,
  ...garageRoutes,
  ...mediaRoutes,
  ...notificationRoutes,
  ...peopleRoutes,
  ...accountRoutes,
  ...postRoutes,
  ...clubRoutes,
  ...messageRoutes,
  ...cruiseRoutes,
  ...spotRoutes,
  ...premiumRoutes,
  ...assistantRoutes,
  ...reportRoutes,
];

export const clientEvents: ClientEvent[] = [
  ...meetClientEvents,
  ...cruiseClientEvents,
  ...messageClientEvents,
];

export const jobs: Job[] = [...authJobs, ...meetJobs, ...cruiseJobs, ...mediaJobs];
