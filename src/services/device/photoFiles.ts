export type PhotoFiles = object;
