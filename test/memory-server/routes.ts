import { answerRoutes } from './areas/answers.ts';
import { authRoutes } from './areas/auth.ts';
import { calendarRoutes } from './areas/calendar.ts';
import { ensembleRoutes } from './areas/ensembles.ts';
import { eventRoutes } from './areas/events.ts';
import { feedRoutes } from './areas/feed.ts';
import { fileRoutes } from './areas/files.ts';
import { homeRoutes } from './areas/home.ts';
import { invitationRoutes } from './areas/invitations.ts';
import { messageRoutes } from './areas/messages.ts';
import { musicRoutes } from './areas/music.ts';
import { notificationRoutes } from './areas/notifications.ts';
import { offlineRoutes } from './areas/offline.ts';
import { placeRoutes } from './areas/places.ts';
import { projectRoutes } from './areas/projects.ts';
import { seatingRoutes } from './areas/seating.ts';
import { substitutionRoutes } from './areas/substitutions.ts';

export const routes = [
  ...authRoutes,
  ...notificationRoutes,
  ...ensembleRoutes,
  ...invitationRoutes,
  ...projectRoutes,
  ...musicRoutes,
  ...eventRoutes,
  ...answerRoutes,
  ...fileRoutes,
  ...homeRoutes,
  ...offlineRoutes,
  ...messageRoutes,
  ...calendarRoutes,
  ...placeRoutes,
  ...feedRoutes,
  ...seatingRoutes,
  ...substitutionRoutes,
];
