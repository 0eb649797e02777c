import { defineConfig } from '@playwright/test';
import { findChromium } from './test/support/findChromium';

const PORT = 5173;

export default defineConfig({
  testDir: 'test/e2e',
  fullyParallel: true,
  timeout: 180_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: `http://127.0.0.1:${PORT}`,
    viewport: { width: 390, height: 844 },
    colorScheme: 'dark',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  webServer: {
    command: `npm run dev -- --port ${PORT} --strictPort`,
    port: PORT,
    // Vite allows one dev server per project, so one that is already running is used.
    reuseExistingServer: !process.env.CI,
  },
});
