import type { Routes } from '../../navigation/route';

export type ProgressParams = {
  MeasurementForm: { measurementId?: string } | undefined;
};

export const progressRoutes: Routes<ProgressParams> = {
  MeasurementForm: {
    path: 'measurement',
    access: 'member',
    getComponent: () => require('./MeasurementFormScreen').MeasurementFormScreen,
  },
};
