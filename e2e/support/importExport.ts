import { readFile } from 'node:fs/promises';

import { tapOption } from './screenActions';

export async function chooseFile(device, name, content) {
  const chooserEvent = device.page.waitForEvent('filechooser');
  await device.tapButton('Choose a file');
  await (await chooserEvent).setFiles({ name, mimeType: 'text/plain', buffer: Buffer.from(content) });
}

/** Picks `format` in the open format sheet, and returns the exported file. */
export async function downloadExport(device, format) {
  const downloadEvent = device.page.waitForEvent('download');
  await tapOption(device, format);
  const download = await downloadEvent;
  return { name: download.suggestedFilename(), text: await readFile(await download.path(), 'utf8') };
}

/** Makes later writes wait, so that an import stays in progress. Returns the function that lets them run. */
export async function blockWrites({ page }) {
  await page.evaluate(async () => {
    const { writer } = await window.stepwell.getRuntime();
    const unblocked = new Promise((resolve) => (window.unblockWrites = resolve));
    writer.enqueue({ transaction: () => unblocked });
  });
  return () => page.evaluate(() => window.unblockWrites());
}
