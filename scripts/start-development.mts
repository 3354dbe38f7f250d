/** Starts the API, Metro and the browser preview. A process that fails leaves the others running. */
import { existsSync } from 'node:fs';
import path from 'node:path';

import concurrently, { type ConcurrentlyCommandInput } from 'concurrently';

const MINIMUM_NODE_VERSION = 24;
const API_PORT = 8000;
const METRO_PORT = 8081;
const PREVIEW_PORT = 5173;

const serverDirectory = path.join(import.meta.dirname, '../server');
const apiUrl = `http://127.0.0.1:${API_PORT}`;

interface DevelopmentProcess {
  url: string;
  /** The message to print instead of starting the process, or null when it can start. */
  missingPrerequisite: string | null;
  options: Exclude<ConcurrentlyCommandInput, string> & { name: string };
}

const processes: DevelopmentProcess[] = [
  {
    url: apiUrl,
    missingPrerequisite: existsSync(path.join(serverDirectory, '.venv'))
      ? null
      : 'server/.venv is missing; run `poetry --directory server install --compile`',
    options: {
      name: 'api',
      // Listening on every interface lets a phone on the same network connect.
      command: `.venv/bin/python -u -m dev.serve --host 0.0.0.0 --port ${API_PORT}`,
      cwd: serverDirectory,
    },
  },
  {
    url: `http://127.0.0.1:${METRO_PORT}`,
    missingPrerequisite:
      parseInt(process.versions.node, 10) >= MINIMUM_NODE_VERSION
        ? null
        : `Node ${MINIMUM_NODE_VERSION} or newer is required; found ${process.versions.node}`,
    options: {
      name: 'metro',
      command: `react-native start --port ${METRO_PORT} --no-interactive`,
    },
  },
  {
    url: `http://127.0.0.1:${PREVIEW_PORT}`,
    missingPrerequisite: null,
    options: {
      name: 'preview',
      command: 'npm run --silent preview',
      env: { PLACARD_API_URL: apiUrl, PLACARD_PREVIEW_PORT: PREVIEW_PORT },
    },
  },
];

for (const { options, url, missingPrerequisite } of processes) {
  const status = missingPrerequisite
    ? `not started: ${missingPrerequisite}`
    : url;
  console.log(`${options.name.padEnd(8)} ${status}`);
}

concurrently(
  processes
    .filter(({ missingPrerequisite }) => missingPrerequisite === null)
    .map(({ options }) => options),
  { prefixColors: ['auto'], padPrefix: true },
).result.catch(() => {
  process.exitCode = 1;
});
