import type { AppServices } from '../appServices';

export async function erasePhotoFiles(_services: AppServices, _userId: string): Promise<void> {}
