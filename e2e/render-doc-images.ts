// `npm run docs:images` regenerates docs/images from the sample regency, in a temporary database.
// It follows docs/panduan by the labels printed there, so a locator timeout means a stale guide.
import { chromium, expect, type Browser, type Locator, type Page } from '@playwright/test';
import type { Role } from '@tapak/core/rules/scope';
import { createTemporaryDatabase, dropDatabase } from '@tapak/dev/database/connection';
import { createDataSet } from '@tapak/dev/sample/data-set';
import { SAMPLE_LOGINS, SAMPLE_PASSWORD } from '@tapak/dev/sample/logins';
import { createAdjustableClock } from '@tapak/dev/server/clock';
import { createDevRouter } from '@tapak/dev/server/dev-routes';
import { createLocalServer } from '@tapak/dev/server/local-server';
import { createMailbox } from '@tapak/dev/server/mailbox';
import { CHROMIUM_LAUNCH_OPTIONS } from '@tapak/dev/testing/chromium';
import { createApiClient } from '@tapak/dev/testing/test-user';
import { openDatabase } from '@tapak/server/db/database';
import { createLogger } from '@tapak/server/log';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';
import { pressButton } from './support/forms';
import { installStandIns, type StandIns } from './support/stand-ins';

const OUTPUT_DIRECTORY = path.join(import.meta.dirname, '../docs/images');
/** A Thursday late in a month, so that History and the Dashboard have figures. */
const SAMPLE_INSTANT = Date.parse('2027-04-22T00:00:00Z');
const PHONE_VIEWPORT = { width: 360, height: 820 };
const TIMEOUT_MS = 60_000;
const ANIMATION_DURATION_MS = 800;
/** Separates a white screen from a white page. */
const IMAGE_BORDER = { top: 2, right: 2, bottom: 2, left: 2, background: '#C5CFDE' };
const HIGHLIGHT_STYLE =
  '[data-highlight] { outline: 4px solid #F26B00; outline-offset: 2px; border-radius: 12px }';
const OVERVIEW_STYLE = `
  body { display: flex; gap: 40px; width: max-content; margin: 0; padding: 56px 64px;
    background: #E6EFFC }
  img { width: ${PHONE_VIEWPORT.width}px; border: 9px solid #0D2240; border-radius: 34px }`;

async function saveImage(name: string, png: Buffer): Promise<void> {
  await sharp(png)
    .extend(IMAGE_BORDER)
    .png({ palette: true, dither: 0 })
    .toFile(path.join(OUTPUT_DIRECTORY, `${name}.png`));
  console.log(`${name}.png`);
}

async function createPage(browser: Browser, locale: string): Promise<Page> {
  const page = await browser.newPage({ locale, viewport: PHONE_VIEWPORT, deviceScaleFactor: 1.5 });
  page.setDefaultTimeout(TIMEOUT_MS);
  return page;
}

async function openApp(page: Page, url: string, role: Role): Promise<StandIns> {
  const { body } = await createApiClient({ url })
    .post('/auth/login', { employeeId: SAMPLE_LOGINS[role].employeeId, password: SAMPLE_PASSWORD })
    .expect(200);
  const standIns = await installStandIns(page, { token: body.token });
  await page.goto(`${url}/dev/app/`);
  return standIns;
}

function getButton(page: Page, name: string): Locator {
  return page.getByRole('button', { name }).first();
}

function openTab(page: Page, name: string): Promise<void> {
  return page.getByRole('tab', { name }).click();
}

/** Captures the screen once it has loaded, with an outline around `highlight`. */
async function captureScreen(page: Page, highlight?: Locator): Promise<Buffer> {
  await highlight?.click({ trial: true });
  await highlight?.evaluate((element) => element.toggleAttribute('data-highlight'));
  await expect(page.getByRole('progressbar', { name: /^(Loading|Memuat)/ })).toHaveCount(0, {
    timeout: TIMEOUT_MS,
  });
  await page.mouse.move(0, 0);
  await page.waitForTimeout(ANIMATION_DURATION_MS);
  const png = await page.screenshot({ style: HIGHLIGHT_STYLE });
  await highlight?.evaluate((element) => element.toggleAttribute('data-highlight'));
  return png;
}

async function saveScreen(page: Page, name: string, buttonName?: string): Promise<void> {
  const highlight = buttonName ? getButton(page, buttonName) : undefined;
  await saveImage(name, await captureScreen(page, highlight));
}

/** Saves the screen with the button highlighted, then presses that button. */
async function saveStep(page: Page, name: string, buttonName: string): Promise<void> {
  await saveScreen(page, name, buttonName);
  await getButton(page, buttonName).click();
}

async function renderOverview(page: Page, url: string): Promise<void> {
  const screens: Buffer[] = [];
  await openApp(page, url, 'official');
  await getButton(page, 'Tap In').waitFor();
  screens.push(await captureScreen(page));
  await pressButton(page, 'Tap In');
  await page.getByText('You are at the office').waitFor();
  screens.push(await captureScreen(page));
  await page.goBack();
  await openTab(page, 'History');
  screens.push(await captureScreen(page));
  await openApp(page, url, 'head');
  await openTab(page, 'Dashboard');
  screens.push(await captureScreen(page));

  const images = screens.map(
    (png) => `<img src="data:image/png;base64,${png.toString('base64')}">`,
  );
  await page.goto('about:blank');
  await page.setContent(`<!doctype html><style>${OVERVIEW_STYLE}</style>${images.join('')}`);
  await saveImage('overview', await page.screenshot({ fullPage: true }));
}

async function renderOfficialImages(page: Page, url: string): Promise<void> {
  await installStandIns(page);
  await page.goto(`${url}/dev/app/`);
  await saveScreen(page, 'sign-in', 'Masuk');

  const standIns = await openApp(page, url, 'official');
  await getButton(page, 'Absen Masuk').waitFor();
  await standIns.updateSettings({ position: 'away' });
  await saveStep(page, 'home', 'Absen Masuk');
  await page.getByText('dari kantor; batasnya').waitFor();
  await saveScreen(page, 'tap-outside-radius');
  await standIns.updateSettings({ position: 'at_office' });
  await saveStep(page, 'tap-location', 'Lanjut ke swafoto');
  await saveStep(page, 'tap-selfie', 'Ambil swafoto');
  await saveStep(page, 'tap-confirm', 'Kirim absen');
  await page.getByText('Sudah masuk').waitFor();

  await page.reload();
  await openTab(page, 'Riwayat');
  await saveScreen(page, 'history');
  await page
    .getByText(/^Terlambat \d+ menit/)
    .first()
    .click();
  await saveStep(page, 'day-detail', 'Ajukan koreksi');

  await openApp(page, url, 'official');
  await openTab(page, 'Izin');
  await page.getByRole('button', { name: 'Ajukan', exact: true }).click();
  await page.getByRole('radio', { name: 'Sakit' }).click();
  await page.getByRole('textbox', { name: 'Alasan' }).fill('Demam sejak semalam, perlu istirahat.');
  await page.getByRole('textbox', { name: 'Alasan' }).blur();
  await saveScreen(page, 'leave-form', 'Kirim');
}

/** Draws the first page of `pdf` with PDF.js in the browser, which has the canvas that it needs. */
async function renderReportPage(page: Page, pdf: Buffer): Promise<void> {
  const modulePath = fileURLToPath(import.meta.resolve('unpdf/pdfjs'));
  await page.route('**/pdfjs.mjs', (route) => route.fulfill({ path: modulePath }));
  const base64 = await page.evaluate(
    async ({ moduleUrl, data }) => {
      const { getDocument } = await import(moduleUrl);
      const firstPage = await (await getDocument({ data }).promise).getPage(1);
      const viewport = firstPage.getViewport({ scale: 2 });
      const canvas = document.createElement('canvas');
      canvas.width = viewport.width;
      canvas.height = viewport.height;
      await firstPage.render({ canvas, viewport }).promise;
      return canvas.toDataURL().replace('data:image/png;base64,', '');
    },
    { moduleUrl: '/pdfjs.mjs', data: [...pdf] },
  );
  await saveImage('report', Buffer.from(base64, 'base64'));
}

async function renderApproverImages(page: Page, url: string): Promise<void> {
  await openApp(page, url, 'secretary');
  await openTab(page, 'Persetujuan');
  await saveScreen(page, 'approvals');
  await page.getByText('Operasi gigi').click();
  await saveScreen(page, 'application-detail', 'Setujui');

  await openApp(page, url, 'head');
  await openTab(page, 'Dasbor');
  await saveScreen(page, 'dashboard');
  await pressButton(page, 'Tinjauan');
  await page.getByText('HP bersama').first().click();
  await getButton(page, 'Jangan akui').waitFor();
  await saveScreen(page, 'tap-review');

  const standIns = await openApp(page, url, 'head');
  await openTab(page, 'Dasbor');
  await pressButton(page, 'Rekap Maret 2027');
  await saveStep(page, 'finalise', 'Sahkan');
  await page.getByRole('dialog').getByRole('button', { name: 'Sahkan' }).click();
  await pressButton(page, 'Buka PDF');
  await expect.poll(() => standIns.readSharedFiles(), { timeout: TIMEOUT_MS }).toHaveLength(1);
  const [report] = await standIns.readSharedFiles();
  await renderReportPage(page, report.bytes);
}

async function renderAdminImages(page: Page, url: string): Promise<void> {
  await openApp(page, url, 'admin');
  await openTab(page, 'Laporan');
  await saveScreen(page, 'reports', 'Ekspor rekap');
  await openTab(page, 'Kelola');
  await saveStep(page, 'manage', 'Impor');
  await saveScreen(page, 'import', 'Pilih berkas');
  await pressButton(page, 'Kembali');
  await pressButton(page, 'Kesiapan');
  await saveScreen(page, 'readiness');
}

async function renderImages(url: string): Promise<void> {
  // Linux font hinting rounds glyph advances, which makes the word spacing uneven.
  const args = [...CHROMIUM_LAUNCH_OPTIONS.args, '--font-render-hinting=none'];
  const browser = await chromium.launch({ ...CHROMIUM_LAUNCH_OPTIONS, args });
  try {
    // The overview comes first, because the guide's steps tap in and finalise a month.
    await renderOverview(await createPage(browser, 'en-US'), url);
    const page = await createPage(browser, 'id-ID');
    await renderOfficialImages(page, url);
    await renderApproverImages(page, url);
    await renderAdminImages(page, url);
  } finally {
    await browser.close();
  }
}

const databaseUrl = await createTemporaryDatabase();
const clock = createAdjustableClock();
const mailbox = createMailbox(clock);
const db = openDatabase(databaseUrl);
const server = await createLocalServer({ db, clock, mailer: mailbox, log: createLogger('error') });
try {
  await createDataSet(server, clock, 'sample', undefined, SAMPLE_INSTANT);
  clock.setTime(clock.now(), true);
  await renderImages(await server.listen(0, createDevRouter({ server, clock, mailbox })));
} finally {
  await server.stop();
  await dropDatabase(databaseUrl);
}
