import { defineConfig, type TestProjectInlineConfiguration } from 'vitest/config';
import { SHORT_LIVED } from './backend/test/support/node-flags.ts';

const API_TESTS = 'backend/test/**/*.test.ts';
const CLUSTER_TESTS = 'backend/test/{cluster,outside}/**';

/** The same API tests run on each set of services. */
function apiProject(
  name: string,
  setup: string,
  exclude: string[],
): TestProjectInlineConfiguration {
  return {
    test: {
      name,
      include: [API_TESTS],
      exclude,
      // Each file has a server of its own, and loading its code again would take longer than most.
      isolate: false,
      setupFiles: 'backend/test/support/setup/shared-process.ts',
      globalSetup: `backend/test/support/setup/${setup}.ts`,
      testTimeout: 60_000,
      hookTimeout: 120_000,
    },
  };
}

const EMBEDDED_TESTS = 'backend/test/embedded/**';

export default defineConfig({
  test: {
    maxWorkers: '100%',
    execArgv: SHORT_LIVED,
    projects: [
      {
        test: {
          name: 'unit',
          include: ['{backend,contract}/src/**/*.test.ts', 'frontend/test/*.test.ts'],
          testTimeout: 60_000,
        },
      },
      {
        test: {
          name: 'app-sync',
          include: ['frontend/test/sync/*.test.ts'],
          globalSetup: 'backend/test/support/setup/embedded.ts',
          setupFiles: 'frontend/test/sync/setup.ts',
          hookTimeout: 120_000,
        },
      },
      {
        test: {
          name: 'real',
          include: ['backend/test/real/*.real.ts'],
          globalSetup: 'backend/test/support/setup/embedded.ts',
          testTimeout: 120_000,
          hookTimeout: 120_000,
        },
      },
      apiProject('api', 'embedded', [CLUSTER_TESTS]),
      apiProject('postgres', 'postgres', [CLUSTER_TESTS, EMBEDDED_TESTS]),
      apiProject('cluster', 'cluster', [EMBEDDED_TESTS]),
    ],
  },
});
