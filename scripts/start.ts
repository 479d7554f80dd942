import { parseArgs } from 'node:util';
import { buildAll } from './build-all';
import { startDevServer } from './dev-server';

const { values } = parseArgs({ options: { empty: { type: 'boolean' } } });

await buildAll();
await startDevServer({ demo: !values.empty });
