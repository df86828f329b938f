import { AxiosError, CanceledError } from 'axios';

import { createDefaultRoutes } from './defaultRoutes';
import { createEmitter } from '../dev/fakes/createEmitter';

class ErrorResponse {
  constructor(status, code, headers) {
    Object.assign(this, { status, headers, data: { code, detail: code } });
  }
}

/** Returns a route result that the client receives as an HTTP error. */
export const createErrorResponse = (status, code = 'error', headers = {}) =>
  new ErrorResponse(status, code, headers);

/** A route that never responds, so the request times out. */
export const simulateTimeout = () => new Promise(() => {});

/** A route whose connection breaks. */
export const dropConnection = () => Promise.reject(new AxiosError('Network Error', 'ERR_NETWORK'));

function matchesRoute(pattern, route) {
  return new RegExp(`^${pattern.replace(/:\w+/g, '[^/]+')}$`).test(route);
}

/** Settles like `response`, unless the request times out or is aborted first. */
function applyRequestLimits(response, { timeout, signal }) {
  let timer;
  const interruption = new Promise((_, reject) => {
    timer = setTimeout(() => reject(new AxiosError('Timeout', 'ETIMEDOUT')), timeout);
    signal?.addEventListener('abort', () => reject(new CanceledError()));
  });
  return Promise.race([response, interruption]).finally(() => clearTimeout(timer));
}

/** The `Network` service with a scripted server. A route is a method and a path: 'POST /lists/:id/invites'. */
export function createFakeNetwork() {
  const routes = Object.entries(createDefaultRoutes());
  const requests = [];
  const sockets = new Set();
  const connectivity = createEmitter();
  let isConnected = true;
  let areSocketsBlocked = false;

  async function handleRequest(config) {
    if (!isConnected) return dropConnection();
    const request = {
      route: `${config.method.toUpperCase()} ${config.url}`,
      body: config.data && JSON.parse(config.data),
      params: config.params,
      authorization: config.headers.Authorization,
    };
    requests.push(request);

    const [, handler] = routes.find(([pattern]) => matchesRoute(pattern, request.route)) ?? [
      request.route,
      createErrorResponse(404, 'not_found'),
    ];
    const result = typeof handler === 'function' ? await handler(request) : handler;
    if (result instanceof ErrorResponse)
      throw new AxiosError('Failed', 'ERR_BAD_RESPONSE', config, null, result);
    return { status: 200, headers: {}, config, data: JSON.stringify(result) };
  }

  function closeSockets(code = 1006) {
    const closedSockets = [...sockets];
    sockets.clear();
    closedSockets.forEach(({ listeners }) => listeners.onClose(code));
  }

  function openSocket(url, listeners) {
    const socket = { url, listeners, sentMessages: [] };
    const runWhileOpen = (action) => void Promise.resolve().then(() => sockets.has(socket) && action());
    sockets.add(socket);
    runWhileOpen(() => (isConnected && !areSocketsBlocked ? listeners.onOpen() : closeSockets()));
    return {
      send(text) {
        socket.sentMessages.push(JSON.parse(text));
        runWhileOpen(() => listeners.onMessage('{}'));
      },
      close: () => void sockets.delete(socket),
    };
  }

  return {
    httpAdapter: (config) => applyRequestLimits(handleRequest(config), config),
    openSocket,
    subscribe(listener) {
      listener(isConnected);
      return connectivity.subscribe(listener);
    },

    /** `response` is a body, an error response, or a function from `{ body, params }` to either. */
    setRoute: (route, response) => void routes.unshift([route, response]),
    /** Undoes the last `setRoute` for `route`. */
    restoreRoute: (route) =>
      void routes.splice(
        routes.findIndex(([pattern]) => pattern === route),
        1,
      ),
    /** Returns the requests that reached the server, all or those for `route`. */
    getRequests: (route) => requests.filter((request) => !route || matchesRoute(route, request.route)),
    clearRequests: () => void requests.splice(0),
    setConnected(isNowConnected) {
      isConnected = isNowConnected;
      if (!isConnected) closeSockets();
      connectivity.emit(isConnected);
    },
    getSockets: () => [...sockets],
    sendSocketMessage: (message = {}) =>
      sockets.forEach(({ listeners }) => listeners.onMessage(JSON.stringify(message))),
    closeSockets,
    blockSockets() {
      areSocketsBlocked = true;
      closeSockets();
    },
  };
}

/** Runs one sync in which the server responds to the access token and the refresh token with 401. */
export async function expireSession({ services: { network }, syncStore }) {
  const routes = ['POST /sync/push', 'GET /sync/pull', 'POST /auth/refresh'];
  routes.forEach((route) => network.setRoute(route, createErrorResponse(401, 'invalid_token')));
  await syncStore.getState().syncNow();
  routes.forEach(network.restoreRoute);
}
