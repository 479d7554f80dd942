import {
  create,
  isAxiosError,
  type AxiosInstance,
  type AxiosRequestConfig,
  type AxiosResponse,
} from 'axios';
import { t } from 'i18next';
import { createListeners } from '../listeners';
import { ApiError } from './api-error';
import { needsDevKey, readDevKey } from './dev-key';
import { noteServerTime, serverNow } from './server-clock';
import { serverUrl } from './server-url';

const TIMEOUT_MS = 15_000;
/** What a proxy answers when the server behind it is gone. */
const GATEWAY_STATUSES = [502, 504];

const OPTIONS = {
  timeout: TIMEOUT_MS,
  validateStatus: null,
  // The API has no cookies, and looking for one would hold each request until the page is idle.
  withXSRFToken: false,
};
/** Made by the first request, so that a launch draws what is saved before axios runs. */
let client: AxiosInstance | undefined;
const contacts = createListeners<[reached: boolean]>();

/** Reports, for every request, whether the server was reached. */
export const onServerContact = contacts.add;

export function apiUrl(path: string): string {
  return `${serverUrl()}/api${path}`;
}

function refusalOf({ status, data, headers }: AxiosResponse): ApiError {
  const body: { code?: string; message?: string; banned?: boolean } = data ?? {};
  const retryAfterSeconds = Number(headers['retry-after']);
  return new ApiError({
    status,
    code: body.code ?? 'unexpected',
    message: body.message ?? t('connection.unexpected'),
    banned: body.banned,
    retryAt: retryAfterSeconds > 0 ? serverNow() + retryAfterSeconds * 1000 : undefined,
  });
}

async function exchange(config: AxiosRequestConfig): Promise<AxiosResponse> {
  const devKey = needsDevKey(config.url) && (await readDevKey());
  const headers = devKey ? { ...config.headers, 'x-dev-key': devKey } : config.headers;
  client ??= create(OPTIONS);
  try {
    return await client.request({ ...config, headers, baseURL: apiUrl('') });
  } catch (error) {
    if (!isAxiosError(error)) throw error;
    if (!config.signal?.aborted) void contacts.notify(false);
    throw new ApiError({ status: 0, code: 'unreachable', message: t('connection.unreachable') });
  }
}

/** One exchange with the server, with no notion of who is signed in. */
export async function sendHttp<Reply>(config: AxiosRequestConfig): Promise<Reply> {
  const sentAt = Date.now();
  const response = await exchange(config);
  noteServerTime(Date.parse(response.headers['x-server-time']), sentAt);
  void contacts.notify(!GATEWAY_STATUSES.includes(response.status));
  if (response.status >= 300) throw refusalOf(response);
  return response.data;
}
