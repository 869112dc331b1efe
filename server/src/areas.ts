import { AbsencesModule } from './absences/absences.module.ts';
import { AccountsModule } from './accounts/accounts.module.ts';
import { AnnouncementsModule } from './announcements/announcements.module.ts';
import { AnswersModule } from './answers/answers.module.ts';
import { AppLinksModule } from './app-links/app-links.module.ts';
import { AttendanceModule } from './attendance/attendance.module.ts';
import { BlocksModule } from './blocks/blocks.module.ts';
import { CalendarModule } from './calendar/calendar.module.ts';
import { ConversationsModule } from './conversations/conversations.module.ts';
import { CatalogModule } from './catalog/catalog.module.ts';
import { EnsemblesModule } from './ensembles/ensembles.module.ts';
import { EventsModule } from './events/events.module.ts';
import { FilesModule } from './files/files.module.ts';
import { FilingModule } from './filing/filing.module.ts';
import { FollowsModule } from './follows/follows.module.ts';
import { HomeModule } from './home/home.module.ts';
import { InvitationsModule } from './invitations/invitations.module.ts';
import { LineUpModule } from './line-up/line-up.module.ts';
import { MembersModule } from './members/members.module.ts';
import { ListingsModule } from './listings/listings.module.ts';
import { MapModule } from './map/map.module.ts';
import { MessagesModule } from './messages/messages.module.ts';
import { PollsModule } from './polls/polls.module.ts';
import { PositionsModule } from './positions/positions.module.ts';
import { PostsModule } from './posts/posts.module.ts';
import { ProfilesModule } from './profiles/profiles.module.ts';
import { NotificationsModule } from './notifications/notifications.module.ts';
import { OfflineModule } from './offline/offline.module.ts';
import { PartsModule } from './parts/parts.module.ts';
import { ProgramModule } from './program/program.module.ts';
import { ProjectsModule } from './projects/projects.module.ts';
import { PublicPagesModule } from './public-pages/public-pages.module.ts';
import { RemindersModule } from './reminders/reminders.module.ts';
import { ReportsModule } from './reports/reports.module.ts';
import { RequestsModule } from './requests/requests.module.ts';
import { RosterImportModule } from './roster-import/roster-import.module.ts';
import { SeatingModule } from './seating/seating.module.ts';
import { SubstitutionsModule } from './substitutions/substitutions.module.ts';

export const AREAS = [
  AccountsModule,
  NotificationsModule,
  AppLinksModule,
  EnsemblesModule,
  LineUpModule,
  MembersModule,
  InvitationsModule,
  RequestsModule,
  RosterImportModule,
  FilesModule,
  ProjectsModule,
  EventsModule,
  AnswersModule,
  AbsencesModule,
  AttendanceModule,
  RemindersModule,
  CalendarModule,
  CatalogModule,
  ProgramModule,
  PartsModule,
  FilingModule,
  HomeModule,
  OfflineModule,
  MessagesModule,
  PollsModule,
  ConversationsModule,
  ProfilesModule,
  AnnouncementsModule,
  PositionsModule,
  ListingsModule,
  MapModule,
  PublicPagesModule,
  FollowsModule,
  PostsModule,
  BlocksModule,
  ReportsModule,
  SeatingModule,
  SubstitutionsModule,
];
