import { resolve } from 'node:path';
import { pathToFileURL } from 'node:url';
import type { Logger } from 'pino';
import { OperatorError } from '../errors';

const CALL_TIMEOUT_MS = 10_000;

/** A call into an operator's module must not hold a request or a job forever. */
export function inTime<Result>(setting: string, call: Promise<Result>): Promise<Result> {
  let timer: NodeJS.Timeout;
  const deadline = new Promise<never>((_, reject) => {
    timer = setTimeout(() => reject(new Error(`${setting} did not answer.`)), CALL_TIMEOUT_MS);
  });
  return Promise.race([call, deadline]).finally(() => clearTimeout(timer));
}

/** Calls the default export of the file that a setting names, and checks what it returns. */
export async function loadOperatorModule<Adapter>(
  setting: string,
  path: string,
  methods: readonly (keyof Adapter & string)[],
  log: Logger,
): Promise<Adapter> {
  try {
    const loaded: { default?: (tools: { log: Logger }) => Adapter | Promise<Adapter> } =
      await import(pathToFileURL(resolve(path)).href);
    if (typeof loaded.default !== 'function') throw new Error('its default export is no function');
    const adapter = await loaded.default({ log });
    const missing = methods.filter((method) => typeof adapter?.[method] !== 'function');
    if (missing.length > 0) throw new Error(`what it returns lacks ${missing.join(', ')}`);
    return adapter;
  } catch (error) {
    const cause = error instanceof Error ? error.message : String(error);
    throw new OperatorError(`${setting} ${path} cannot be used: ${cause}`);
  }
}
