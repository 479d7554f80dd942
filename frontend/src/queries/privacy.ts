import type { Me, PrivacySettings } from '@nightlife/contract/schemas/account';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { request } from '../services/api/request';
import { showError } from '../store/slices/overlays';
import { cacheMe } from './me';

/** Never queued: a switch must not show as off while the server still has it on. */
export function useSavePrivacy(): UseMutationResult<Me, Error, Partial<PrivacySettings>> {
  return useMutation({
    scope: { id: 'privacy-settings' },
    mutationFn: (body: Partial<PrivacySettings>) => request('PUT /me/privacy', { body }),
    onSuccess: cacheMe,
    onError: (error) => showError(error),
  });
}
