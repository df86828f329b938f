// Prints how long the screens take to respond in Chromium, and merges the medians into bench/results.json.
import { millisecondsInDay } from 'date-fns/constants';
import { differenceInDays } from 'date-fns/differenceInDays';

import { installStopwatch, measureResponseMs } from './stopwatch';
import { TODAY } from '../../bench/app/dataset';
import { getMedian } from '../../bench/app/timing';
import { FORMATS, generateItems } from '../../bench/import/dataset';
import { saveResults } from '../../bench/saveResults';
import { expect, test } from '../support/fixtures';
import { chooseFile } from '../support/importExport';
import { openSettingsRow } from '../support/screenActions';

const SAMPLE_COUNT = 3;

/** The datasets, by the suffix of their result keys. */
const DATASETS = {
  '1k': { shape: 'mixed', itemCount: 1000 },
  '10k': { shape: 'mixed', itemCount: 10_000 },
  '100k': { shape: 'mixed', itemCount: 100_000 },
  Wide: { shape: 'wide', itemCount: 5000 },
  Deep: { shape: 'deep', itemCount: 10_000 },
};

const LIST_CARD = '[role=button][aria-label*="Next: "]';
const TASK_ROW = '[role=button][aria-label*=", Level "]';
const UNDO_BUTTON = '[role=button][aria-label="Undo"]';

/** Returns a Markdown file whose deadlines surround the current date. */
function generateFile({ shape, itemCount }) {
  const offsetMs = differenceInDays(new Date(), TODAY) * millisecondsInDay;
  const items = generateItems(shape, itemCount).map((item) => ({
    ...item,
    deadline: item.deadline && new Date(Date.parse(item.deadline) + offsetMs).toISOString(),
  }));
  return FORMATS.Markdown.formatItems(items);
}

async function measureImport(device, dataset) {
  await openSettingsRow(device, 'Import and export');
  await chooseFile(device, FORMATS.Markdown.fileName, generateFile(dataset));
  const addButton = device.page.getByRole('button', { name: /^Add [\d,]+ tasks/ });
  return measureResponseMs(device, UNDO_BUTTON, () => addButton.tap());
}

async function measureScreens(device, taskTitle) {
  const { page, touch } = device;
  const measure = (selector, action) => measureResponseMs(device, selector, action);
  const newRow = `[role=button][aria-label^="${taskTitle}, "]`;
  const sample = {};

  await device.restart();
  sample.Launch = await measure(LIST_CARD);
  sample.UpNext = await measure(TASK_ROW, () => device.getRow('Up next').tap());
  await device.tapButton('Back');
  sample.Calendar = await measure('[aria-label="Next month"]', () => device.tapButton('Calendar'));
  await device.tapButton('Back');
  await device.tapButton('Search');
  sample.Search = await measure(TASK_ROW, () => page.getByRole('searchbox').fill('paint'));
  await device.tapButton('Back');

  sample.OpenLevel = await measure(TASK_ROW, () => page.locator(LIST_CARD).first().tap());
  sample.Add = await measure(newRow, () => device.addTask(taskTitle));
  sample.Delete = await measure(UNDO_BUTTON, () => touch.swipeLeft(page.locator(newRow)));
  await expect(page.locator(newRow)).toHaveCount(0);
  sample.Undo = await measure(newRow, () => device.tapButton('Undo'));
  sample.Complete = await measure(`${newRow}[aria-label*="Completed"]`, () =>
    device.getCheckbox(taskTitle).tap(),
  );
  await device.openLevel(taskTitle);
  sample.OpenEditor = await measure('[aria-label="Save"]', () => device.tapButton('Edit task'));
  return sample;
}

for (const [suffix, dataset] of Object.entries(DATASETS)) {
  test(`response times with the dataset ${suffix}`, async ({ device }) => {
    await installStopwatch(device);
    await device.launch();
    const results = { [`uiImportMs${suffix}`]: await measureImport(device, dataset) };

    const samples = [];
    while (samples.length < SAMPLE_COUNT)
      samples.push(await measureScreens(device, `Sample ${samples.length}`));
    for (const name of Object.keys(samples[0])) {
      results[`ui${name}Ms${suffix}`] = getMedian(samples.map((sample) => sample[name]));
    }
    console.table(results);
    saveResults(results);
  });
}
