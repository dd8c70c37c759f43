export type ApiClient = object;
