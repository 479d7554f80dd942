import { existsSync } from 'node:fs';
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { loadConfig, type Config } from '../config';
import { embeddedFolder } from '../db/database';
import { isFolderInUse, lockDataFolder } from '../db/folder-lock';
import { OperatorError } from '../errors';
import { closeContext, openContext } from '../open-context';
import { isOnlineCommand, onlineCommands, restore } from './admin/commands';
import type { Arguments, OnlineCommand, ShowProgress } from './admin/commands';
import { runThroughServer } from './admin/remote';
import { explainFailure } from './explain-failure';
import { runCommand } from './run-command';

const USAGE = `Usage: npm run admin -- COMMAND FILE [OPTIONS]

  import-venues FILE   Add and update venues from Overpass JSON, GeoJSON or CSV
    --column FIELD=HEADER   Read that field from that column, as in name=Trading_name
  backup FILE          Write the database and the photos to a new file
  restore FILE         Fill an empty installation from a backup
    --skip-damaged-photos   Restore the rest of a backup that has some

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

interface Call extends Arguments {
  name: OnlineCommand | 'restore';
  skipsDamagedPhotos: boolean;
}

function readCall(): Call {
  try {
    const { values, positionals } = parseArgs({
      allowPositionals: true,
      options: {
        column: { type: 'string', multiple: true, default: [] },
        'skip-damaged-photos': { type: 'boolean', default: false },
      },
    });
    const { column: columns, 'skip-damaged-photos': skipsDamagedPhotos } = values;
    const [name = '', path, ...rest] = positionals;
    if (!(name === 'restore' || isOnlineCommand(name)) || !path || rest.length > 0) {
      throw new Error('Give one of these commands, and one file.');
    }
    if (
      (columns.length > 0 && name !== 'import-venues') ||
      (skipsDamagedPhotos && name !== 'restore')
    ) {
      throw new Error(`${name} has no such option.`);
    }
    // npm runs scripts from the project's root, and says in INIT_CWD where it was called.
    return { name, file: resolve(process.env.INIT_CWD ?? '.', path), columns, skipsDamagedPhotos };
  } catch (error) {
    throw new OperatorError(`${(error as Error).message}\n\n${USAGE}`);
  }
}

async function run(config: Config, call: Call): Promise<string> {
  const { name } = call;
  // Opening it would make an empty database, and the backup of that would look like a success.
  if (name === 'backup' && !config.DATABASE_URL && !existsSync(embeddedFolder(config))) {
    throw new OperatorError(
      `There is no database in ${config.DATA_DIR}. Give the server's DATA_DIR or DATABASE_URL.`,
    );
  }
  const show = progressPrinter();
  if (name !== 'restore' && (await isFolderInUse(config.DATA_DIR))) {
    return runThroughServer(config.DATA_DIR, name, call, show);
  }
  const lock = await lockDataFolder(config);
  try {
    if (name === 'restore') return await restore(config, call.file, show, call.skipsDamagedPhotos);
    const context = await openContext(config);
    return await onlineCommands[name](context, call, show).finally(() => closeContext(context));
  } finally {
    await lock?.release();
  }
}

runCommand(async () => {
  if (['help', '--help', '-h'].includes(process.argv[2] ?? '')) return console.log(USAGE);
  const call = readCall();
  const result = await run(loadConfig(process.env), call).catch((error: unknown) => {
    throw explainFailure(error, call.file);
  });
  console.log(result);
});
