import type { Routes } from '../../navigation/route';

/** Each `date` is a calendar date, YYYY-MM-DD. */
export type PlannerParams = {
  Planner: { date?: string } | undefined;
  ChooseSession: { date?: string };
};

export const plannerRoutes: Routes<PlannerParams> = {
  Planner: {
    path: 'planner',
    access: 'anyone',
    getComponent: () => require('./PlannerScreen').PlannerScreen,
    hasGestures: true,
  },
  ChooseSession: {
    access: 'member',
    getComponent: () => require('./ChooseSessionScreen').ChooseSessionScreen,
  },
};
