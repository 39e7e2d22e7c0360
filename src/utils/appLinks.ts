export const APP_LINK_PREFIX = 'hoodpin://';

/** `path` is one of the link paths in navigation/routes, such as `meets/<id>`. */
export function buildAppLink(path: string): string {
  return APP_LINK_PREFIX + path;
}
