export type Cast = object;
