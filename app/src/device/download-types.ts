export interface Download {
  /** The path and query of an API route, as `routeUrl` gives them. */
  url: string;
  fileName: string;
}
