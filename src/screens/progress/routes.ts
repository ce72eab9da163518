import type { Routes } from '../../navigation/route';
import type { PickedPhoto } from '../../services/device/photoPicker';

export type ProgressParams = {
  MeasurementForm: { measurementId?: string } | undefined;
  PhotoForm: PickedPhoto;
  Photo: { photoId: string };
  PhotoComparison: undefined;
};

export const progressRoutes: Routes<ProgressParams> = {
  MeasurementForm: {
    path: 'measurement',
    access: 'member',
    getComponent: () => require('./MeasurementFormScreen').MeasurementFormScreen,
  },
  // No path: the screen reads and then deletes the file at `uri`, which a link must never choose.
  PhotoForm: {
    access: 'member',
    getComponent: () => require('./PhotoFormScreen').PhotoFormScreen,
  },
  Photo: {
    access: 'member',
    getComponent: () => require('./PhotoScreen').PhotoScreen,
  },
  PhotoComparison: {
    access: 'member',
    getComponent: () => require('./PhotoComparisonScreen').PhotoComparisonScreen,
    hasGestures: true,
    // iOS's swipe back would compete with a drag of the slider.
    options: { fullScreenGestureEnabled: false },
  },
};
