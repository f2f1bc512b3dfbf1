import { waitUntil } from '../../test/support/harness/index.mjs';

/**
 * A `path` is a glob below the API's root. A later rule for a path replaces an earlier one.
 * @typedef {object} Network
 * @property {(path: string) => Promise<unknown>} holdRequests They get no response.
 * @property {(path: string, status?: number, code?: string) => Promise<unknown>} failRequests
 * @property {(path: string, json: object) => Promise<unknown>} stubResponses
 * @property {(transformPage: (page: object) => object, path?: string) => Promise<unknown>} transformSyncPages
 * @property {() => Promise<unknown>} abortHeldRequests
 * @property {() => Promise<unknown>} waitForResponses Held requests are not awaited.
 */

export const SYNC_PATH = '/sync*';

/**
 * Intercepts the app's requests, to reach states that a healthy server does not produce.
 * @param {import('playwright-core').Page} page
 * @returns {Network}
 */
export const createNetwork = (page) => {
  const pendingRequests = new Set();
  const heldRoutes = [];
  page.on('request', (request) => pendingRequests.add(request));
  page.on('requestfinished', (request) => pendingRequests.delete(request));
  page.on('requestfailed', (request) => pendingRequests.delete(request));
  page.on('load', () => pendingRequests.clear());

  const routeRequests = (path, handler) => page.route(`**/api${path}`, handler);
  const isHeld = (request) => heldRoutes.some((route) => route.request() === request);

  return {
    holdRequests: (path) => routeRequests(path, (route) => heldRoutes.push(route)),
    failRequests: (path, status = 503, code = 'server_error') =>
      routeRequests(path, (route) => route.fulfill({ status, json: { code } })),
    stubResponses: (path, json) => routeRequests(path, (route) => route.fulfill({ json })),
    transformSyncPages: (transformPage, path = SYNC_PATH) =>
      routeRequests(path, async (route) => {
        const response = await route.fetch();
        await route.fulfill({ json: transformPage(await response.json()) });
      }),
    abortHeldRequests: () => Promise.all(heldRoutes.splice(0).map((route) => route.abort())),
    waitForResponses: () =>
      waitUntil(() => [...pendingRequests].every(isHeld), { description: 'pending requests' }),
  };
};
