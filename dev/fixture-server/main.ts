import { parseArgs } from 'node:util';

import { startFixtureServer, type FixtureSettings } from './server';

const { values } = parseArgs({
  options: {
    port: { type: 'string', default: '8000' },
    delay: { type: 'string', default: '0' },
    failure: { type: 'string' },
  },
});

void startFixtureServer(Number(values.port)).then(server => {
  server.configure({
    delayMs: Number(values.delay),
    failure: (values.failure ?? null) as FixtureSettings['failure'],
  });
  console.log(`Fixture API listening at ${server.baseUrl}`);
});
