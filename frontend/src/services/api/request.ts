import type { EndpointKey, Reply, Sent } from '@nightlife/contract/endpoints';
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
  query?: object;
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

/** Calls a route of the contract: `request('GET /posts/:id', { params: { id } })`. */
export function request<Key extends EndpointKey>(
  key: Key,
  ...[input]: Arguments<Key>
): Promise<Reply<Key>> {
  const { params = {}, query, body } = (input ?? {}) as AnyInput;
  const [method, path = ''] = key.split(' ');
  return sendAs(currentAccount(), {
    method,
    url: path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(params[name] ?? '')),
    params: query,
    // Without a body, axios would still announce a form, which the server does not accept.
    data: body ?? (method === 'POST' || method === 'PUT' ? {} : undefined),
  });
}
