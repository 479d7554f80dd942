import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['backend/test/real/*.real.ts'],
    globalSetup: 'backend/test/support/setup/embedded.ts',
    testTimeout: 120_000,
    hookTimeout: 120_000,
  },
});
