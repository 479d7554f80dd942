import { afterAll, vi } from 'vitest';

// The next file runs in this process, with these modules.
afterAll(() => void vi.restoreAllMocks());
