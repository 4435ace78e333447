import { test as baseTest, expect } from '@playwright/test';

import { AppPage } from './AppPage';

/** Provides `app`, and fails any test in which the page logs an error or leaves localhost. */
export const test = baseTest.extend({
  app: async ({ page }, provideFixture) => {
    const faults = [];
    page.on('pageerror', (error) => faults.push(`uncaught: ${error.message}`));
    page.on('console', (message) => {
      if (message.type() === 'error') faults.push(`console: ${message.text()}`);
    });
    page.context().on('request', (request) => {
      const { hostname } = new URL(request.url());
      if (hostname !== '' && hostname !== 'localhost') faults.push(`request: ${request.url()}`);
    });
    await provideFixture(new AppPage(page));
    expect(faults).toEqual([]);
  },
});

export { expect };
