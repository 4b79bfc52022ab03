// Opens the browser preview as a phone would show it, for browser tests and for screenshots.
import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

import { chromium, type Browser, type Page } from 'playwright-core';

import { createPremiumItems, createStorageItems, type AppSeed } from './appSeed';

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome', 'chrome.exe'];
/** Never contacted: Playwright answers its requests from the export's directory. */
const EXPORT_ORIGIN = 'http://preview.localhost';

export interface PreviewOptions extends AppSeed {
  /** A running dev server. Defaults to `PREVIEW_URL`, or else the export that Jest built. */
  url?: string;
  colorScheme?: 'light' | 'dark';
  viewport?: { width: number; height: number };
}

function findChromiumPath(): string {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    (process.env.PATH ?? '')
      .split(delimiter)
      .flatMap((directory: string) => CHROMIUM_COMMANDS.map((command) => join(directory, command)))
      .find((path: string) => existsSync(path));
  if (!executablePath) throw new Error('Chromium is not on PATH, and CHROMIUM_PATH is not set');
  return executablePath;
}

export function launchBrowser(): Promise<Browser> {
  return chromium.launch({ executablePath: findChromiumPath() });
}

/** Each page has its own storage, which survives a reload. */
export async function openPreview(browser: Browser, options: PreviewOptions = {}): Promise<Page> {
  const { viewport = { width: 360, height: 640 }, colorScheme } = options;
  const items = { ...createStorageItems(options), ...createPremiumItems(options, new Date()) };
  const localStorage = Object.entries(items).map(([name, value]) => ({ name, value }));
  const { origin } = new URL(options.url ?? process.env.PREVIEW_URL ?? EXPORT_ORIGIN);

  const page = await browser.newPage({
    viewport,
    colorScheme,
    deviceScaleFactor: 2,
    hasTouch: true,
    isMobile: true,
    locale: `${options.language ?? 'en'}-US`,
    storageState: { cookies: [], origins: [{ origin, localStorage }] },
  });
  await page.route(`${EXPORT_ORIGIN}/**`, (route) => {
    const pathname = decodeURIComponent(new URL(route.request().url()).pathname);
    const path = join(
      process.env.PREVIEW_DIRECTORY ?? '',
      pathname === '/' ? 'index.html' : pathname,
    );
    return route.fulfill(existsSync(path) ? { path } : { status: 404 });
  });
  await page.goto(`${origin}/?store=${options.storeMode ?? 'normal'}`);
  await page.getByRole('heading').first().waitFor();
  return page;
}
