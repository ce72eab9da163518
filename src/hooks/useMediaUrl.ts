import { useCallback } from 'react';

import { useServices } from '../context/ServicesContext';

/** Returns a function that resolves the API's root-relative media paths. */
export function useMediaUrl(): (path: string) => string {
  const { apiUrl } = useServices();
  return useCallback((path) => (path.startsWith('/') ? apiUrl + path : path), [apiUrl]);
}
