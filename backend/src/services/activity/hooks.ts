import type { HookHandlers } from '../plumbing/hooks';

export const activityHooks: HookHandlers = {};
