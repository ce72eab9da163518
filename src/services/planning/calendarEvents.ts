import type { AppServices } from '../appServices';
import type { DocumentStore } from '../database/documentStore';

export async function removeCalendarEvents(
  _services: AppServices,
  _documents: DocumentStore,
): Promise<void> {}
