import type { ServerInfo } from '@nightlife/contract/schemas/account';
import { useQuery } from '@tanstack/react-query';
import { request } from '../services/api/request';

/** What this server offers: its mode, sign-in issuers and legal links. Undefined until it answers. */
export function useServerInfo(): ServerInfo | undefined {
  return useQuery({ queryKey: ['server-info'], queryFn: () => request('GET /config') }).data;
}
