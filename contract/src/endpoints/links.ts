import { linkParams, linkPreview } from '../schemas/link-preview';
import type { EndpointTable } from './endpoint';

export const linkEndpoints = {
  'GET /links/:kind/:id': {
    summary: 'Say what a shared link leads to, for someone who is not signed in',
    access: 'public',
    params: linkParams,
    response: linkPreview,
  },
} as const satisfies EndpointTable;
