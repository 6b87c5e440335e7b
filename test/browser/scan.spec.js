import { rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { PNG } from 'pngjs';
import { buyLabel } from '../../dev/purchaseFlow.js';
import { AUSTIN_RECIPIENT } from '../../dev/sampleShipments.js';
import { renderPreview } from '../../server/features/labels/rendering/index.js';
import { CHROMIUM_LAUNCH_OPTIONS } from '../../dev/chromium.js';
import { expect, test } from './support/fixtures.js';

const VIDEO_PATH = path.join(tmpdir(), `parcelwren-camera-${process.pid}.y4m`);
const NEUTRAL_CHROMA = 128;

/** Builds a one-frame YUV 4:2:0 video that shows a grayscale PNG. */
function buildVideo(png) {
  const { width, height, data } = PNG.sync.read(png);
  const header = `YUV4MPEG2 W${width} H${height} F10:1 Ip A1:1 C420jpeg\nFRAME\n`;
  const luma = data.filter((value, index) => index % 4 === 0);
  return Buffer.concat([Buffer.from(header), luma, Buffer.alloc(luma.length / 2, NEUTRAL_CHROMA)]);
}

test.use({
  permissions: ['camera'],
  launchOptions: {
    ...CHROMIUM_LAUNCH_OPTIONS,
    args: [
      ...CHROMIUM_LAUNCH_OPTIONS.args,
      '--use-fake-device-for-media-stream',
      `--use-file-for-fake-video-capture=${VIDEO_PATH}`,
    ],
  },
});

test.afterAll(() => rm(VIDEO_PATH, { force: true }));

test('scanning a printed label finds it without an external request', async ({
  page,
  client,
  openApp,
}) => {
  const label = await buyLabel(client);
  await buyLabel(client, { to: AUSTIN_RECIPIENT });
  const { body: pdf } = await client.get(`/v1/labels/${label.id}/pdf?paper=4x6`);
  await writeFile(VIDEO_PATH, buildVideo(await renderPreview(pdf)));
  await page.route(
    (url) => url.origin !== client.url,
    (route) => route.abort(),
  );
  await openApp('/labels');

  await page.getByRole('button', { name: 'Scan a barcode' }).click();

  await expect(page.getByRole('textbox', { name: 'Search labels' })).toHaveValue(
    label.tracking_number,
  );
  await expect(page.getByTestId('server-labels').getByTestId('label-card')).toHaveText([/Boston/]);
});
