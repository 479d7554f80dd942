import { once } from 'node:events';
import { request, type IncomingMessage, type ServerResponse } from 'node:http';
import { createInterface } from 'node:readline';
import type { Context } from '../../context';
import { folderSocketPath, type FolderLock } from '../../db/folder-lock';
import { OperatorError } from '../../errors';
import { explainFailure } from '../explain-failure';
import { isOnlineCommand, onlineCommands } from './commands';
import type { Arguments, OnlineCommand, ShowProgress } from './commands';

/** The reply is one of these per line. */
type Line = { progress: string } | { result: string } | { failure: string };

/** Runs admin commands for whoever can open the socket in the data folder. */
export function acceptAdminCommands(context: Context, lock: FolderLock): void {
  // Two backups at once would share one snapshot folder.
  let queue = Promise.resolve();

  async function answer(incoming: IncomingMessage, response: ServerResponse): Promise<void> {
    const send = (line: Line): void => void response.write(`${JSON.stringify(line)}\n`);
    const query = new URLSearchParams(incoming.url?.slice(2));
    const [name, file] = [query.get('command') ?? '', query.get('file') ?? ''];
    try {
      if (!isOnlineCommand(name))
        throw new OperatorError('The running server has no such command.');
      const given = { file, columns: query.getAll('column') };
      send({
        result: await onlineCommands[name](context, given, (progress) => send({ progress })),
      });
    } catch (error) {
      const failure = explainFailure(error, file);
      if (failure instanceof OperatorError) send({ failure: failure.message });
      else {
        context.log.error({ err: failure }, 'an admin command failed');
        send({ failure: "The command failed. The server's log has the cause." });
      }
    }
    response.end();
  }

  lock.answerWith((incoming, response) => {
    queue = queue.then(() => answer(incoming, response));
  });
}

export async function runThroughServer(
  folder: string,
  command: OnlineCommand,
  { file, columns }: Arguments,
  show: ShowProgress,
): Promise<string> {
  const query = new URLSearchParams({ command, file });
  for (const column of columns) query.append('column', column);
  const outgoing = request({
    socketPath: await folderSocketPath(folder),
    method: 'POST',
    path: `/?${query}`,
    agent: false,
  }).end();
  const [response] = (await once(outgoing, 'response')) as [IncomingMessage];
  if (response.statusCode !== 200) {
    throw new OperatorError(`Another command is using ${folder}, or its server is still starting.`);
  }
  for await (const text of createInterface({ input: response })) {
    const line = JSON.parse(text) as Line;
    if ('result' in line) return line.result;
    if ('failure' in line) throw new OperatorError(line.failure);
    show(line.progress);
  }
  throw new OperatorError('The server stopped before the command was done.');
}
