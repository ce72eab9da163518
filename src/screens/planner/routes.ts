import type { Routes } from '../../navigation/route';

export type PlannerParams = {
  Planner: { date?: string } | undefined;
};

export const plannerRoutes: Routes<PlannerParams> = {
  Planner: {
    path: 'planner',
    access: 'anyone',
    getComponent: () => require('./PlannerScreen').PlannerScreen,
  },
};
