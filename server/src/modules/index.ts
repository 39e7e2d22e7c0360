import type { Route } from '../http/route.ts';
import type { Job } from '../jobs/jobRunner.ts';
import type { ClientEvent } from '../realtime/clientEvent.ts';
import { accountRoutes } from './account/account.routes.ts';
import { assistantRoutes } from './assistant/assistant.routes.ts';
import { authJobs } from './auth/auth.jobs.ts';
import { authRoutes } from './auth/auth.routes.ts';
import { clubMemberRoutes } from './clubs/clubMembers.routes.ts';
import { clubRoutes } from './clubs/clubs.routes.ts';
import { cruiseJobs } from './cruises/cruises.jobs.ts';
import { cruiseRoutes } from './cruises/cruises.routes.ts';
import { cruiseClientEvents } from './cruises/cruises.socket.ts';
import { garageRoutes } from './garage/garage.routes.ts';
import { partRoutes } from './garage/parts.routes.ts';
import { healthRoutes } from './health/health.routes.ts';
import { meRoutes } from './me/me.routes.ts';
import { mediaJobs } from './media/media.jobs.ts';
import { mediaRoutes } from './media/media.routes.ts';
import { attendanceRoutes } from './meets/attendance.routes.ts';
import { meetJobs } from './meets/meets.jobs.ts';
import { meetRoutes } from './meets/meets.routes.ts';
import { meetClientEvents } from './meets/meets.socket.ts';
import { myMeetRoutes } from './meets/myMeets.routes.ts';
import { messageRoutes } from './messages/messages.routes.ts';
import { messageClientEvents } from './messages/messages.socket.ts';
import { threadRoutes } from './messages/threads.routes.ts';
import { notificationRoutes } from './notifications/notifications.routes.ts';
import { followRoutes } from './people/follows.routes.ts';
import { peopleRoutes } from './people/people.routes.ts';
import { commentRoutes } from './posts/comments.routes.ts';
import { postListRoutes } from './posts/postLists.routes.ts';
import { postRoutes } from './posts/posts.routes.ts';
import { premiumRoutes } from './premium/premium.routes.ts';
import { reportRoutes } from './reports/reports.routes.ts';
import { spotRoutes } from './spots/spots.routes.ts';

export const routes: Route[] = [
  ...accountRoutes,
  ...assistantRoutes,
  ...authRoutes,
  ...clubMemberRoutes,
  ...clubRoutes,
  ...cruiseRoutes,
  ...garageRoutes,
  ...partRoutes,
  ...healthRoutes,
  ...meRoutes,
  ...mediaRoutes,
  ...attendanceRoutes,
  ...meetRoutes,
  ...myMeetRoutes,
  ...messageRoutes,
  ...threadRoutes,
  ...notificationRoutes,
  ...followRoutes,
  ...peopleRoutes,
  ...commentRoutes,
  ...postListRoutes,
  ...postRoutes,
  ...premiumRoutes,
  ...reportRoutes,
  ...spotRoutes,
];

export const clientEvents: ClientEvent[] = [
  ...cruiseClientEvents,
  ...meetClientEvents,
  ...messageClientEvents,
];

export const jobs: Job[] = [...authJobs, ...cruiseJobs, ...mediaJobs, ...meetJobs];
