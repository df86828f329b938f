import { act, screen, within } from '@testing-library/react-native';

import ar from '@/i18n/locales/ar.json';
import { advanceTime, enterText, finishTransitions, press, renderApp } from '@test/renderApp';
import { openLevel, swipeRow } from '@test/rows';

const TREE = { Home: { Paint: {} } };

function renderDevice({ languageTag = 'en-US', isRtl = false, storedValues = [], ...options } = {}) {
  return renderApp({
    tree: TREE,
    async prepareServices({ deviceLocale, layoutDirection, keyValueStorage }) {
      deviceLocale.setPreferences({ languageTags: [languageTag] });
      layoutDirection.isRtl = isRtl;
      await keyValueStorage.multiSet(storedValues);
    },
    ...options,
  });
}

function relaunchDevice({ storage }, isRtl) {
  screen.unmount();
  return renderDevice({ isRtl, storedValues: [...storage.values] });
}

async function chooseArabic() {
  await press('Settings');
  await press('Language, English');
  await press(/Arabic/, 'radio');
}

async function receiveArabicBySync({ runtime }) {
  const payload = { language: 'ar', updatedAt: new Date().toISOString() };
  act(() => runtime.settingsStore.getState().storeSettings(payload));
  await finishTransitions();
}

describe('choosing Arabic', () => {
  test('reloads once, right to left', async () => {
    const { services } = await renderDevice();

    await chooseArabic();

    expect(services.layoutDirection.reloads).toEqual(['rtl']);
  });

  test('returns to Settings', async () => {
    const app = await renderDevice();
    await chooseArabic();

    await relaunchDevice(app, true);

    expect(screen.getByText(/1\.0\.0/)).toBeOnTheScreen();
  });

  test('does not repeat a reload that kept the old direction', async () => {
    const app = await renderDevice();
    await chooseArabic();

    const { services } = await relaunchDevice(app, false);

    expect(services.layoutDirection.reloads).toEqual([]);
  });

  test('reloads only after failed writes are stored', async () => {
    const { services, storage } = await renderDevice();
    storage.failWrites();
    await chooseArabic();
    expect(services.layoutDirection.reloads).toEqual([]);

    storage.restoreWrites();
    await advanceTime(30_000);
    await finishTransitions();

    expect(services.layoutDirection.reloads).toEqual(['rtl']);
  });
});

describe('Arabic arriving by sync', () => {
  test('does not reload while a sheet is open', async () => {
    const app = await renderDevice();
    await press('New list');
    await enterText('List name', 'Garden');

    await receiveArabicBySync(app);

    expect(app.services.layoutDirection.reloads).toEqual([]);
    expect(screen.getByDisplayValue('Garden')).toBeOnTheScreen();
  });

  test('reloads after the user leaves a level', async () => {
    const app = await renderDevice();
    await openLevel('Home');
    await receiveArabicBySync(app);
    expect(app.services.layoutDirection.reloads).toEqual([]);

    await press(ar.common.back);

    expect(app.services.layoutDirection.reloads).toEqual(['rtl']);
  });

  test('keeps the text in quick add across the reload', async () => {
    const app = await renderDevice();
    await openLevel('Home');
    await enterText('New task', 'Buy brushes');
    await receiveArabicBySync(app);
    await press(ar.common.back);

    await relaunchDevice(app, true);
    await press(/^Home/);

    expect(screen.getByDisplayValue('Buy brushes')).toBeOnTheScreen();
  });
});

describe('a time zone change', () => {
  async function changeTimeZone({ services }) {
    act(() => services.deviceLocale.setPreferences({ timeZone: 'Asia/Tokyo' }));
    await finishTransitions();
  }

  test('reloads once, in the same direction', async () => {
    const app = await renderDevice();

    await changeTimeZone(app);

    expect(app.services.layoutDirection.reloads).toEqual(['ltr']);
  });

  test('returns to the level, with the text in quick add', async () => {
    const app = await renderDevice();
    await openLevel('Home');
    await enterText('New task', 'Buy brushes');
    await changeTimeZone(app);

    await relaunchDevice(app, false);

    expect(screen.getByDisplayValue('Buy brushes')).toBeOnTheScreen();
  });

  test('reloads only after an open sheet has closed', async () => {
    const app = await renderDevice();
    await press('New list');
    await changeTimeZone(app);
    expect(app.services.layoutDirection.reloads).toEqual([]);

    await press('Cancel');

    expect(app.services.layoutDirection.reloads).toEqual(['ltr']);
  });
});

test.each([
  ['ar-EG', false, ['rtl']],
  ['ar-EG', true, []],
  ['he-IL', true, ['ltr']],
])('a first launch in %s with isRtl=%s reloads %j', async (languageTag, isRtl, expectedReloads) => {
  const { services } = await renderDevice({ languageTag, isRtl, showOnboarding: true });

  expect(services.layoutDirection.reloads).toEqual(expectedReloads);
});

describe('a swipe in Arabic', () => {
  async function swipeTask(offset) {
    const { runtime } = await renderDevice({ languageTag: 'ar-EG', isRtl: true });
    await press(/^Home/);
    await swipeRow('Paint', [offset]);
    return runtime.taskStore.getState().tree.getTask('Paint');
  }

  test('to the left completes', async () => {
    expect(await swipeTask(-160)).toMatchObject({ done: true, deleted: false });
  });

  test('to the right deletes', async () => {
    expect(await swipeTask(160)).toMatchObject({ done: false, deleted: true });
  });

  test.each([
    ['leading', ar.task.complete],
    ['trailing', ar.common.delete],
  ])('labels the %s action', async (side, label) => {
    await swipeTask(20);

    const panel = screen.getByTestId(`swipe-${side}`, { hidden: true });
    expect(within(panel).queryAllByText(label, { hidden: true })).not.toHaveLength(0);
  });
});
