import { screen } from '@testing-library/react-native';

import { MAX_IMPORT_BYTES } from '@/domain/outline/limits';
import { enterText, finishTransitions, press, renderApp } from '@test/renderApp';
import { getTaskTitles, openLevel, queryRow } from '@test/rows';

async function renderImportExport() {
  const app = await renderApp({ tree: { Home: { Paint: {} }, Work: {} } });
  await press('Settings');
  await press('Import and export');
  return app;
}

async function chooseFile(name, content) {
  const app = await renderImportExport();
  app.services.files.queueFile(name, content);
  await press('Choose a file');
  return app;
}

describe('import', () => {
  test('adds the previewed file as a list and shows it on Home', async () => {
    await chooseFile('Trip.txt', 'Pack\n  Socks');

    await press('Add 2 tasks');

    expect(queryRow('Trip')).toBeOnTheScreen();
  });

  test('the preview says what goes into the notes', async () => {
    await chooseFile('Trip.txt', 'Pack due:soon');

    expect(screen.getByText('1 date couldn’t be read. It goes into the notes.')).toBeOnTheScreen();
  });

  test('cancelling the preview adds nothing', async () => {
    const { runtime } = await chooseFile('Trip.txt', 'Pack');

    await press('Cancel');

    expect(runtime.taskStore.getState().tree.getListIds()).toEqual(['Home', 'Work']);
  });

  test.each([
    ['an oversized file', () => new Uint8Array(MAX_IMPORT_BYTES + 1), /larger than 10 MB/],
    ['an empty file', () => '', /no tasks in it/],
    ['a binary file', () => new Uint8Array([0xff, 0xd8]), /isn’t a UTF-8 text file/],
  ])('names the cause for %s', async (_description, createContent, expectedMessage) => {
    await chooseFile('Trip.txt', createContent());

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  test('reports a file that the system cannot open', async () => {
    const { services } = await renderImportExport();
    jest.spyOn(services.files, 'pickFile').mockRejectedValue(new Error('File provider is offline'));

    await press('Choose a file');

    expect(screen.getByText(/couldn’t be opened/)).toBeOnTheScreen();
  });
});

describe('export', () => {
  test('shares all lists in one dated file', async () => {
    const { services } = await renderImportExport();

    await press(/^Export everything/);
    await press(/^Markdown/);

    expect(services.files.sharedFiles).toMatchObject([
      { name: 'Stepwell 2027-12-15.md', text: '# Home\n\n- [ ] Paint\n\n# Work\n' },
    ]);
  });

  test('reports a failure', async () => {
    const { services } = await renderImportExport();
    jest.spyOn(services.files, 'shareFile').mockRejectedValue(new Error('Disk is full'));

    await press(/^Export everything/);
    await press(/^OPML/);

    expect(screen.getByText(/couldn’t be exported/)).toBeOnTheScreen();
  });
});

describe('paste', () => {
  async function addPastedOutline() {
    await renderApp({ tree: { Trip: { Book: {} } } });
    await openLevel('Trip');
    await enterText('New task', 'Pack\n  Socks\nLeave');
    await finishTransitions();
    await press('Add 3 tasks');
  }

  test('adds the outline after the existing tasks', async () => {
    await addPastedOutline();

    expect(getTaskTitles()).toEqual(['Book', 'Pack', 'Leave']);
  });

  test('Undo removes the whole outline', async () => {
    await addPastedOutline();

    await press('Undo');

    expect(getTaskTitles()).toEqual(['Book']);
  });
});
