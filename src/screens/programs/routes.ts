import type { Routes } from '../../navigation/route';

export type ProgramsParams = {
  ProgramDetail: { programId: string };
};

export const programsRoutes: Routes<ProgramsParams> = {
  ProgramDetail: {
    path: 'programs/:programId',
    access: 'anyone',
    getComponent: () => require('./ProgramDetailScreen').ProgramDetailScreen,
  },
};
