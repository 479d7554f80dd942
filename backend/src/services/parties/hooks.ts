import type { HookHandlers } from '../plumbing/hooks';

export const partyHooks: HookHandlers = {};
