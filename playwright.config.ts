import { defineConfig } from '@playwright/test';

import { getLaunchOptions, PHONE_CONTEXT_OPTIONS } from './scripts/preview/browserOptions';
import { PREVIEW_URL } from './scripts/preview/startPreviewServer';

export default defineConfig({
  testDir: 'test/e2e',
  fullyParallel: true,
  forbidOnly: true,
  reporter: 'list',
  use: { ...PHONE_CONTEXT_OPTIONS, launchOptions: getLaunchOptions() },
  webServer: { command: 'tsx scripts/servePreview.ts', url: PREVIEW_URL },
});
