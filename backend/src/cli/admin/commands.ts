import { readFile } from 'node:fs/promises';
import type { Config } from '../../config';
import { openStorage } from '../../adapters/storage/open-storage';
import type { Context } from '../../context';
import { openDatabase } from '../../db/database';
import { listSome } from '../../errors';
import { createLogger } from '../../logger';
import type { Totals } from '../../services/backup/archive';
import { restoreBackup } from '../../services/backup/restore-backup';
import { writeBackup } from '../../services/backup/write-backup';
import { loadSecret } from '../../services/plumbing/secret';
import { importVenues } from '../../services/venue-import/import-venues';
import { formatImportReport } from '../../services/venue-import/report';

export type ShowProgress = (line: string) => void;

export interface Arguments {
  file: string;
  /** Each as FIELD=HEADER. */
  columns: string[];
}

/** Resolves with what to tell the operator. */
type Command = (context: Context, given: Arguments, show: ShowProgress) => Promise<string>;

const describeTotals = ({ rows, photos }: Totals): string =>
  `${rows} rows and ${photos} photo files`;

/** These also work while the server runs. */
export const onlineCommands = {
  async 'import-venues'(context, { file, columns }, show) {
    const report = await importVenues(context, await readFile(file), {
      columns,
      onProgress: (done, total, step) => show(`${step}: ${done} of ${total}`),
    });
    return formatImportReport(report);
  },
  async backup(context, { file }, show) {
    const totals = await writeBackup(context, file, (soFar) => show(describeTotals(soFar)));
    return `Backed up ${describeTotals(totals)} to ${file}`;
  },
} satisfies Record<string, Command>;

export type OnlineCommand = keyof typeof onlineCommands;

export function isOnlineCommand(name: string): name is OnlineCommand {
  return Object.hasOwn(onlineCommands, name);
}

export async function restore(
  config: Config,
  file: string,
  show: ShowProgress,
  skipsDamagedPhotos = false,
): Promise<string> {
  const database = await openDatabase(config, createLogger(config));
  const restored = await restoreBackup({ config, database, storage: openStorage(config) }, file, {
    report: (soFar) => show(describeTotals(soFar)),
    skipsDamagedPhotos,
  }).finally(() => database.close());

  const { missing } = restored;
  const lines = [`Restored ${describeTotals(restored)}.`];
  if (missing.length > 0) {
    lines.push(
      `${missing.length} photo files were damaged or not in the backup (${listSome(missing)}).`,
    );
  }
  if (!restored.isMadeUnder(await loadSecret(config))) {
    lines.push(
      'The backup was made under another JWT_SECRET. Start with that one to keep people signed in, ' +
        'or give it as PREVIOUS_JWT_SECRET to keep the bans of accounts deleted before 1.2.0.',
    );
  }
  return lines.join('\n');
}
