import { existsSync } from 'node:fs';
import { resolve } from 'node:path';
import { loadConfig, type Config } from '../config';
import { embeddedFolder } from '../db/database';
import { isFolderInUse, lockDataFolder } from '../db/folder-lock';
import { OperatorError } from '../errors';
import { closeContext, openContext } from '../open-context';
import { isOnlineCommand, onlineCommands, restore } from './admin/commands';
import type { OnlineCommand, ShowProgress } from './admin/commands';
import { runThroughServer } from './admin/remote';
import { explainFailure } from './explain-failure';
import { runCommand } from './run-command';

const USAGE = `Usage: npm run admin -- COMMAND FILE

  import-venues FILE   Add and update venues from Overpass JSON, GeoJSON or CSV
  backup FILE          Write the database and the photos to a new file
  restore FILE         Fill an empty installation from a backup

It reads the same settings as the server.`;

const PROGRESS_EVERY_MS = 1000;

function progressPrinter(): ShowProgress {
  let printedAt = Date.now();
  return (line) => {
    if (Date.now() - printedAt < PROGRESS_EVERY_MS) return;
    printedAt = Date.now();
    console.error(`  ${line}`);
  };
}

async function run(config: Config, name: OnlineCommand | 'restore', file: string): Promise<string> {
  // Opening it would make an empty database, and the backup of that would look like a success.
  if (name === 'backup' && !config.DATABASE_URL && !existsSync(embeddedFolder(config))) {
    throw new OperatorError(
      `There is no database in ${config.DATA_DIR}. Give the server's DATA_DIR or DATABASE_URL.`,
    );
  }
  const show = progressPrinter();
  if (name !== 'restore' && (await isFolderInUse(config.DATA_DIR))) {
    return runThroughServer(config.DATA_DIR, name, file, show);
  }
  const lock = await lockDataFolder(config);
  try {
    if (name === 'restore') return await restore(config, file, show);
    const context = await openContext(config);
    return await onlineCommands[name](context, file, show).finally(() => closeContext(context));
  } finally {
    await lock?.release();
  }
}

runCommand(async () => {
  const [name = '', path, ...rest] = process.argv.slice(2);
  if (['help', '--help', '-h'].includes(name)) return console.log(USAGE);
  if (!(name === 'restore' || isOnlineCommand(name)) || !path || rest.length > 0) {
    throw new OperatorError(USAGE);
  }
  // npm runs scripts from the project's root, and says in INIT_CWD where it was called.
  const file = resolve(process.env.INIT_CWD ?? '.', path);
  const result = await run(loadConfig(process.env), name, file).catch((error: unknown) => {
    throw explainFailure(error, file);
  });
  console.log(result);
});
