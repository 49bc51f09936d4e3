import { defineConfig } from 'vitest/config';

const limits = { testTimeout: 60_000, hookTimeout: 60_000 };
const api = { ...limits, include: ['server/test/**/*.test.ts'] };

export default defineConfig({
  test: {
    projects: [
      { test: { ...limits, name: 'unit', include: ['core/test/**/*.test.ts', 'app/test/**/*.unit.ts'] } },
      { test: { ...api, name: 'sqlite' } },
      { test: { ...api, name: 'postgres', globalSetup: 'server/test/support/postgres-cluster.ts' } },
    ],
  },
});
