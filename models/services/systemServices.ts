export type SystemServices = object;
