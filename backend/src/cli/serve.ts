import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { loadConfig } from '../config';
import { demoNight } from '../dev/demo/demo-night';
import { OperatorError } from '../errors';
import { devKeyOf } from '../middleware/dev-key';
import { startServer } from '../server';
import { acceptAdminCommands } from './admin/remote';
import { explainFailure } from './explain-failure';
import { runCommand } from './run-command';

runCommand(async () => {
  const { values } = parseArgs({ options: { demo: { type: 'boolean' } } });
  const config = loadConfig(process.env);
  if (values.demo && !config.isDev) throw new OperatorError('--demo needs APP_MODE=dev.');

  const stopRequested = new Promise((resolve) => {
    // `on`, because npm passes Ctrl-C along and the second signal must not cut the shutdown short.
    process.on('SIGINT', resolve).on('SIGTERM', resolve);
  });
  const features = values.demo ? [demoNight()] : [];
  const server = await startServer(config, { features }).catch((error: unknown) => {
    throw explainFailure(error, config.DATA_DIR, 'Cannot use DATA_DIR. ');
  });
  if (!existsSync(join(config.WEB_DIR, 'index.html'))) {
    server.context.log.warn('WEB_DIR holds no web app, so only the API is served');
  }
  if (server.lock) acceptAdminCommands(server.context, server.lock);
  const devKey = config.isDev && devKeyOf(server.context);
  if (devKey) console.log(`Dev routes need the header X-Dev-Key: ${devKey}`);
  console.log(`Listening on ${server.url}`);

  await stopRequested;
  await server.stop();
  process.exit(0);
});
