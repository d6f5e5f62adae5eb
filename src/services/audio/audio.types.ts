export type AudioService = object;
