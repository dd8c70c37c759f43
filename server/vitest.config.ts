import { defineConfig } from 'vitest/config';

export default defineConfig({
  // Each worker has its own connection pool, so maxWorkers keeps the total below PostgreSQL's max_connections.
  test: { include: ['test/**/*.test.ts'], testTimeout: 30_000, hookTimeout: 30_000, maxWorkers: 2 },
});
