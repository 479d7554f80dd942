import { readFile } from 'node:fs/promises';
import type { Config } from '../../config';
import { openStorage } from '../../adapters/storage/open-storage';
import type { Context } from '../../context';
import { openDatabase } from '../../db/database';
import { createLogger } from '../../logger';
import type { Totals } from '../../services/backup/archive';
import { restoreBackup } from '../../services/backup/restore-backup';
import { writeBackup } from '../../services/backup/write-backup';
import { loadSecret } from '../../services/plumbing/secret';
import { importVenues } from '../../services/venue-import/import-venues';
import { formatImportReport } from '../../services/venue-import/report';

export type ShowProgress = (line: string) => void;

/** Resolves with what to tell the operator. */
type Command = (context: Context, file: string, show: ShowProgress) => Promise<string>;

const describeTotals = ({ rows, photos }: Totals): string =>
  `${rows} rows and ${photos} photo files`;

/** These also work while the server runs. */
export const onlineCommands = {
  async 'import-venues'(context, file, show) {
    const report = await importVenues(context, await readFile(file), (done, total, step) =>
      show(`${step}: ${done} of ${total}`),
    );
    return formatImportReport(report);
  },
  async backup(context, file, show) {
    const totals = await writeBackup(context, file, (soFar) => show(describeTotals(soFar)));
    return `Backed up ${describeTotals(totals)} to ${file}`;
  },
} satisfies Record<string, Command>;

export type OnlineCommand = keyof typeof onlineCommands;

export function isOnlineCommand(name: string): name is OnlineCommand {
  return Object.hasOwn(onlineCommands, name);
}

export async function restore(config: Config, file: string, show: ShowProgress): Promise<string> {
  const database = await openDatabase(config, createLogger(config));
  const restored = await restoreBackup(
    { config, database, storage: openStorage(config) },
    file,
    (soFar) => show(describeTotals(soFar)),
  ).finally(() => database.close());

  const summary = `Restored ${describeTotals(restored)}.`;
  return restored.isMadeUnder(await loadSecret(config))
    ? summary
    : `${summary}\nThe backup was made under another JWT_SECRET. Set that one to keep people ` +
        'signed in, and to keep the bans of deleted accounts.';
}
