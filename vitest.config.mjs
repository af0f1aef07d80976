import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: { alias: { '@': fileURLToPath(new URL('.', import.meta.url)) } },
  test: {
    include: ['{lib,components,plugins,scripts}/**/*.spec.ts'],
    setupFiles: ['tests/support/vitestSetup.ts'],
    testTimeout: 60_000,
  },
});
