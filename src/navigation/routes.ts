import { accountRoutes, type AccountParams } from '../screens/account/routes';
import { authRoutes, type AuthParams } from '../screens/auth/routes';
import { commentsRoutes, type CommentsParams } from '../screens/comments/routes';
import { favouritesRoutes, type FavouritesParams } from '../screens/favourites/routes';
import { paywallRoutes, type PaywallParams } from '../screens/paywall/routes';
import { plannerRoutes, type PlannerParams } from '../screens/planner/routes';
import { playerRoutes, type PlayerParams } from '../screens/player/routes';
import { profileRoutes, type ProfileParams } from '../screens/profile/routes';
import { programsRoutes, type ProgramsParams } from '../screens/programs/routes';
import { progressRoutes, type ProgressParams } from '../screens/progress/routes';
import { sessionRoutes, type SessionParams } from '../screens/session/routes';
import { syncRoutes, type SyncParams } from '../screens/sync/routes';
import type { Routes } from './route';

export type ScreenParams = AccountParams &
  AuthParams &
  CommentsParams &
  FavouritesParams &
  PaywallParams &
  PlannerParams &
  PlayerParams &
  ProfileParams &
  ProgramsParams &
  ProgressParams &
  SessionParams &
  SyncParams;

export const routes: Routes<ScreenParams> = {
  ...accountRoutes,
  ...authRoutes,
  ...commentsRoutes,
  ...favouritesRoutes,
  ...paywallRoutes,
  ...plannerRoutes,
  ...playerRoutes,
  ...profileRoutes,
  ...programsRoutes,
  ...progressRoutes,
  ...sessionRoutes,
  ...syncRoutes,
};
