import { once } from 'node:events';
import { createServer, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

import type { PlaceDetail } from '../../src/services/api/types';
import { FIXTURE_PLACES } from './places';
import {
  createErrorResponse,
  routeRequest,
  type FixtureResponse,
} from './routes';

const FAILURE_RESPONSES = {
  unavailable: createErrorResponse(503, 'database_unavailable'),
  placeNotFound: createErrorResponse(404, 'place_not_found'),
  proxyNotFound: { status: 404, body: '<h1>Not Found</h1>' },
  captivePortal: { status: 200, body: '<h1>Sign in to Wi-Fi</h1>' },
} satisfies Record<string, FixtureResponse>;

export interface FixtureSettings {
  delayMs: number;
  /** Answers every request with this failure. */
  failure: keyof typeof FAILURE_RESPONSES | null;
  places: PlaceDetail[];
}

export interface FixtureServer {
  baseUrl: string;
  /** Every request since the last reset, oldest first. */
  requests: { method: string; url: URL; body: string }[];
  configure(changes: Partial<FixtureSettings>): void;
  reset(): void;
  close(): Promise<void>;
}

const DEFAULT_SETTINGS: FixtureSettings = {
  delayMs: 0,
  failure: null,
  places: Object.values(FIXTURE_PLACES),
};

function sendResponse(
  response: ServerResponse,
  { status, body }: FixtureResponse,
): void {
  const isHtml = typeof body === 'string';
  response.writeHead(status, {
    'Content-Type': isHtml ? 'text/html' : 'application/json',
  });
  response.end(isHtml ? body : JSON.stringify(body));
}

/** Listens on the loopback interface. `port` 0 selects a free port. */
export async function startFixtureServer(
  port: number = 0,
): Promise<FixtureServer> {
  const requests: FixtureServer['requests'] = [];
  let settings = DEFAULT_SETTINGS;

  const server = createServer(async (request, response) => {
    const { delayMs, failure, places } = settings;
    const url = new URL(request.url ?? '/', 'http://127.0.0.1');
    // Reading rejects when the client cancels the request.
    const body = await text(request).catch(() => '');
    requests.push({ method: request.method ?? 'GET', url, body });
    // `close` has already fired, so nothing would clear the timer.
    if (response.closed) {
      return;
    }
    const timer = setTimeout(
      () =>
        sendResponse(
          response,
          failure ? FAILURE_RESPONSES[failure] : routeRequest(url, places),
        ),
      delayMs,
    );
    response.on('close', () => clearTimeout(timer));
  });
  await once(server.listen(port, '127.0.0.1'), 'listening');

  return {
    baseUrl: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    requests,
    configure(changes) {
      settings = { ...settings, ...changes };
    },
    reset() {
      settings = DEFAULT_SETTINGS;
      requests.length = 0;
    },
    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
