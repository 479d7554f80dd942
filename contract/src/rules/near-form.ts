/*
 * Proxies log URLs and headers, so a device's position goes in neither. Each `GET /x` that takes
 * `lat` and `lng` has a near form, `POST /x/near`, with those two as its body and the rest of the
 * query as before.
 */

export const NEAR_SUFFIX = '/near';

export function isNearForm(method: string, path: string): boolean {
  return method === 'POST' && path.endsWith(NEAR_SUFFIX);
}

/** Whether the request changes nothing. `path` has no query. */
export function isRead(method: string, path: string): boolean {
  return (
    method === 'GET' ||
    method === 'HEAD' ||
    isNearForm(method, path) ||
    path.endsWith('/venues/local')
  );
}
