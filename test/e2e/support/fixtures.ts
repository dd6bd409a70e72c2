import { test as baseTest, expect } from '@playwright/test';

import { TouchDriver } from './TouchDriver';

export const test = baseTest.extend<{ touchDriver: TouchDriver; consoleCheck: void }>({
  touchDriver: async ({ page, context }, provideFixture) => {
    await provideFixture(new TouchDriver(await context.newCDPSession(page)));
  },
  consoleCheck: [
    async ({ page }, provideFixture) => {
      const messages = [];
      page.on('pageerror', (error) => messages.push(error.message));
      page.on('console', (message) => {
        if (['error', 'warning'].includes(message.type())) messages.push(message.text());
      });
      await provideFixture();
      expect(messages).toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };
