import { createMountRegistry } from '../hooks/useMountOrder';

/** The sheets that are on screen or waiting for their turn. */
export const sheetRegistry = createMountRegistry();
