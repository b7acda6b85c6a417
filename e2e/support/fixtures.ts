// Playwright's `test`, made to fail on any uncaught error or request to another origin.
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { test as base, chromium, expect, type BrowserContext, type Page } from '@playwright/test';

import { SHARED_PORT, startServer, urlOf, type RunningServer } from './server';

interface Guard {
  watch: (context: BrowserContext) => void;
  allowOrigin: (url: string) => void;
}

interface Fixtures {
  guard: Guard;
  /** Starts a browser on this test's own profile. Close `page.context()` and call it again for a restart. */
  launchProfile: () => Promise<Page>;
  /** A page in a second browser context, which shares nothing with `page`. */
  otherDevice: Page;
  /** Starts a server for this test alone, with its own settings. */
  startOwnServer: (settings?: Record<string, string>) => Promise<RunningServer>;
}

export const test = base.extend<Fixtures>({
  baseURL: urlOf(SHARED_PORT),

  guard: async ({ baseURL }, provide) => {
    const faults: string[] = [];
    const origins = new Set([baseURL]);
    await provide({
      allowOrigin: (url) => origins.add(new URL(url).origin),
      watch(context) {
        context.on('weberror', (fault) => faults.push(fault.error().stack ?? fault.error().message));
        context.on('request', (request) => {
          const { protocol, origin, href } = new URL(request.url());
          if (protocol.startsWith('http') && !origins.has(origin)) faults.push(`Requested ${href}`);
        });
      },
    });
    expect(faults, 'uncaught errors and requests to other origins').toEqual([]);
  },

  context: async ({ context, guard }, provide) => {
    guard.watch(context);
    await provide(context);
  },

  launchProfile: async ({ guard, launchOptions }, provide) => {
    const profile = await mkdtemp(join(tmpdir(), 'aqb-profile-'));
    const contexts: BrowserContext[] = [];
    await provide(async () => {
      const context = await chromium.launchPersistentContext(profile, launchOptions);
      contexts.push(context);
      guard.watch(context);
      return context.pages()[0] ?? context.newPage();
    });
    await Promise.all(contexts.map((context) => context.close()));
    await rm(profile, { recursive: true, force: true, maxRetries: 5 });
  },

  otherDevice: async ({ browser, guard }, provide) => {
    const context = await browser.newContext();
    guard.watch(context);
    await provide(await context.newPage());
    await context.close();
  },

  startOwnServer: async ({ guard }, provide, { parallelIndex }) => {
    const servers: RunningServer[] = [];
    await provide(async (settings) => {
      const server = await startServer(SHARED_PORT + 1 + parallelIndex, settings);
      servers.push(server);
      guard.allowOrigin(server.url);
      return server;
    });
    await Promise.all(servers.map((server) => server.stop()));
  },
});
