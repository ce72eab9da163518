import { createContext, use } from 'react';

import type { AppRuntime } from '../services/appRuntime';

export const ServicesContext = createContext<AppRuntime | null>(null);

export function useServices(): AppRuntime {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices was called outside ServicesContext');
  return services;
}
