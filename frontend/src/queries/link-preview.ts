import { sharedLinkAt } from '@nightlife/contract/rules/shared-links';
import type { LinkPreview } from '@nightlife/contract/schemas/link-preview';
import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { request } from '../services/api/request';

export function useLinkPreview(path: string | null): UseQueryResult<LinkPreview> {
  const params = sharedLinkAt(path ?? '');
  return useQuery({
    queryKey: ['link-preview', params],
    queryFn: params ? () => request('GET /links/:kind/:id', { params }) : skipToken,
    meta: { persist: 'never' },
  });
}
