export interface AppConfig {
  /** The API's origin, with no trailing slash. Share links use the same origin. */
  apiUrl: string;
  appVersion: string;
}
