import { ROUTE_NAMES } from './router.mjs';

/** @import { State } from './state.mjs' */

/**
 * Selects `count` requests of a route, starting at the `nth` from now. Both default to 1.
 * @typedef {{nth?: number, count?: number}} Selection
 */

/**
 * @param {State} state
 * @param {string | null} route
 * @returns {object} The combined effect of the faults that select this request.
 */
export const consumeFaults = (state, route) => {
  const effects = {};
  for (const fault of state.faults.filter((candidate) => [route, '*'].includes(candidate.route))) {
    fault.requestCount += 1;
    const offset = fault.requestCount - fault.nth;
    if (offset >= 0 && offset < fault.count) Object.assign(effects, fault.effect);
  }
  return effects;
};

/**
 * Each control takes one of `ROUTE_NAMES`, or `*` for every route, and a `Selection`.
 * @param {State} state
 * @returns {object}
 */
export const createFaultControls = (state) => {
  const addFault = (route, effect, { nth = 1, count = 1 } = {}) => {
    if (route !== '*' && !ROUTE_NAMES.includes(route)) {
      throw new Error(`route=${route} is not one of: ${ROUTE_NAMES.join(', ')}`);
    }
    state.faults.push({ route, effect, nth, count, requestCount: 0 });
  };

  const addGate = (route, stage, selection) => {
    let release;
    const gate = new Promise((resolve) => {
      release = resolve;
    });
    addFault(route, { [stage]: gate }, selection);
    return release;
  };

  return {
    // Answers without processing the request. A string `body` imitates a proxy's HTML page.
    failRequest: (route, options = {}) => {
      const { status = 503, code = 'database_unavailable', headers } = options;
      const body = options.body ?? { statusCode: status, code, message: `Scripted code=${code}` };
      addFault(route, { reply: { status, body, headers } }, options);
    },
    // The request never reaches the server.
    dropRequest: (route, selection) => addFault(route, { isRequestDropped: true }, selection),
    // The server commits the request, and the client gets a network error.
    dropResponse: (route, selection) => addFault(route, { isResponseDropped: true }, selection),
    // Delays the processing until the returned function is called.
    holdRequest: (route, selection) => addGate(route, 'requestGate', selection),
    // Processes the request, and delays its response until the returned function is called.
    holdResponse: (route, selection) => addGate(route, 'responseGate', selection),
    clearFaults: () => {
      state.faults = [];
    },
  };
};
