import type { EndpointKey, Reply, Sent } from '@nightlife/contract/endpoints';
import type { Point } from '@nightlife/contract/rules/distance';
import { NEAR_SUFFIX } from '@nightlife/contract/rules/near-form';
import type { AxiosRequestConfig } from 'axios';
import { t } from 'i18next';
import { currentAccount, markBanned, type Account } from '../session/account';
import { accessTokenOf, expireAccount, replaceAccessToken } from '../session/tokens';
import { ApiError, hasStatus } from './api-error';
import { sendHttp } from './http';

/** One part of a request: absent, optional or required, as the route declares it. */
type Part<Name extends string, Value> = [Value] extends [undefined]
  ? { [Key in Name]?: never }
  : object extends Value
    ? { [Key in Name]?: Value }
    : { [Key in Name]: Value };

type Input<Key extends EndpointKey> = Part<'params', Sent<Key, 'params'>> &
  Part<'query', Sent<Key, 'query'>> &
  Part<'body', Sent<Key, 'body'>>;

type Arguments<Key extends EndpointKey> =
  object extends Input<Key> ? [input?: Input<Key>] : [input: Input<Key>];

interface AnyInput {
  params?: Record<string, string>;
  query?: Partial<Point>;
  body?: unknown;
}

async function sendSigned<Result>(account: Account, config: AxiosRequestConfig): Promise<Result> {
  const sendWith = (token: string): Promise<Result> =>
    sendHttp({ ...config, signal: account.closed, headers: { Authorization: `Bearer ${token}` } });

  const token = await accessTokenOf(account);
  try {
    return await sendWith(token);
  } catch (error) {
    if (!hasStatus(error, 401)) throw error;
  }
  try {
    return await sendWith(await replaceAccessToken(account, token));
  } catch (error) {
    if (hasStatus(error, 401)) await expireAccount(account);
    throw error;
  }
}

/** Sends as that account, refreshing its token once if need be. No reply outlives its sign-out. */
export async function sendAs<Result>(
  account: Account | null,
  config: AxiosRequestConfig,
): Promise<Result> {
  try {
    const result = await (account ? sendSigned<Result>(account, config) : sendHttp<Result>(config));
    if (!account?.closed.aborted) return result;
  } catch (error) {
    if (error instanceof ApiError && error.banned && account === currentAccount()) markBanned();
    throw error;
  }
  throw new ApiError({ status: 401, code: 'signed_out', message: t('connection.signedOut') });
}

function toHttp(key: EndpointKey, { params = {}, query, body }: AnyInput): AxiosRequestConfig {
  const [method, path = ''] = key.split(' ');
  const url = path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(params[name] ?? ''));
  const { lat, lng, ...rest } = query ?? {};
  if (lat !== undefined && lng !== undefined) {
    return { method: 'POST', url: url + NEAR_SUFFIX, params: rest, data: { lat, lng } };
  }
  // Without a body, axios would still announce a form, which the server does not accept.
  const data = body ?? (method === 'POST' || method === 'PUT' ? {} : undefined);
  return { method, url, params: rest, data };
}

/** Calls a route of the contract: `request('GET /posts/:id', { params: { id } })`. */
export function request<Key extends EndpointKey>(
  key: Key,
  ...[input]: Arguments<Key>
): Promise<Reply<Key>> {
  return sendAs(currentAccount(), toHttp(key, (input ?? {}) as AnyInput));
}
