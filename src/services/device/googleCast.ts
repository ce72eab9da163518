import type { Cast } from './cast';

export const googleCast: Cast = {};
