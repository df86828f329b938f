import * as swiftUi from '@expo/ui/swift-ui';
import * as modifiers from '@expo/ui/swift-ui/modifiers';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createWidget as createExpoWidget } from 'expo-widgets';
import { runInNewContext } from 'node:vm';
import { Platform, AppRegistry, NativeModules } from 'react-native';

jest.mock('expo-widgets', () => ({ createWidget: jest.fn(() => ({ updateTimeline: jest.fn() })) }));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

// react-native-android-widget reads its native module on import, so the service is loaded afterward.
const drawWidgetById = jest.fn();
NativeModules.AndroidWidget = { drawWidgetById, getWidgetInfo: async () => [{ widgetId: 1 }] };
const { createWidget } = jest.requireActual('./widget');

const COLOR = { light: '#FFFFFF', dark: '#1B2322' };

function buildContent(titles, isRtl = false) {
  return {
    title: 'Up next',
    emptyMessage: 'All done',
    isRtl,
    colors: { background: COLOR, text: COLOR, textSecondary: COLOR, accent: COLOR },
    rows: titles.map((title) => ({
      title,
      url: `stepwell://task/${title}`,
      dueLabel: 'Late',
      dueColor: COLOR,
      dotColor: COLOR,
      accessibilityLabel: title,
    })),
  };
}

/** Returns the values of all properties named `key` in `tree`, in document order. */
function collectValues(tree, key) {
  if (typeof tree !== 'object' || tree === null) return [];
  return Object.entries(tree).flatMap(([name, value]) =>
    name === key ? [value] : collectValues(value, key),
  );
}

if (Platform.OS === 'ios') {
  /** Evaluates the compiled layout with only the globals that the widget extension has. */
  function renderLayout(content, { colorScheme = 'light', isSystemRtl = false } = {}) {
    createWidget();
    const [, layoutSource] = createExpoWidget.mock.lastCall;
    const jsxRuntime = jest.requireActual('../../node_modules/expo-widgets/bundle/jsx-runtime-stub');
    const layout = runInNewContext(`(${layoutSource})`, { ...swiftUi, ...modifiers, ...jsxRuntime });
    return layout({ ...content, isSystemRtl }, { colorScheme });
  }

  test('passes the timeline and the system direction to the widget extension', async () => {
    const content = buildContent(['Paint']);
    const deviceLocale = { getPreferences: () => ({ languageTags: ['ar-EG'] }) };

    await createWidget(deviceLocale).setTimeline([{ startMs: 5000, content }]);

    const { updateTimeline } = createExpoWidget.mock.results.at(-1).value;
    expect(updateTimeline).toHaveBeenCalledWith([
      { date: new Date(5000), props: { ...content, isSystemRtl: true } },
    ]);
  });

  test('draws each task as a link', () => {
    const tree = renderLayout(buildContent(['Paint', 'Sand']));

    expect(collectValues(tree, 'text')).toEqual(['Up next', 'Paint', 'Late', 'Sand', 'Late']);
    expect(collectValues(tree, 'destination')).toEqual(['stepwell://task/Paint', 'stepwell://task/Sand']);
  });

  test.each([
    [true, false, ['Up next', 'Late', 'Paint']],
    [false, true, ['Up next', 'Late', 'Paint']],
    [true, true, ['Up next', 'Paint', 'Late']],
  ])('orders a row for isRtl=%s and isSystemRtl=%s', (isRtl, isSystemRtl, expectedTexts) => {
    const tree = renderLayout(buildContent(['Paint'], isRtl), { isSystemRtl });

    expect(collectValues(tree, 'text')).toEqual(expectedTexts);
  });

  test('draws the empty state', () => {
    expect(collectValues(renderLayout(buildContent([])), 'text')).toEqual(['Up next', 'All done']);
  });

  test('uses the dark background in the dark scheme', () => {
    expect(JSON.stringify(renderLayout(buildContent([]), { colorScheme: 'dark' }).props.modifiers)).toContain(
      COLOR.dark,
    );
  });

  test('draws the placeholder, which has no content', () => {
    expect(collectValues(renderLayout({}), '$type')).toEqual(['containerBackground']);
  });
}

if (Platform.OS === 'android') {
  const getDrawnWidget = () => drawWidgetById.mock.lastCall[0];
  const drawContent = (content) => createWidget().setTimeline([{ startMs: 0, content }]);

  async function runSystemUpdate(createTimeline) {
    const registerHeadlessTask = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation();
    createWidget().registerRenderer(createTimeline);
    const [, getTask] = registerHeadlessTask.mock.lastCall;
    await getTask()({ widgetAction: 'WIDGET_UPDATE', widgetName: 'UpNext', widgetId: 1 });
  }

  beforeEach(() => AsyncStorage.clear());

  test('draws each task as a link', async () => {
    await drawContent(buildContent(['Paint', 'Sand']));

    expect(collectValues(getDrawnWidget().light, 'text')).toEqual([
      'Up next',
      'Paint',
      'Late',
      'Sand',
      'Late',
    ]);
    expect(collectValues(getDrawnWidget().light, 'uri')).toEqual([
      'stepwell://task/Paint',
      'stepwell://task/Sand',
    ]);
  });

  test('draws the empty state', async () => {
    await drawContent(buildContent([]));

    expect(collectValues(getDrawnWidget().dark, 'text')).toEqual(['Up next', 'All done']);
  });

  test('uses the dark background in the dark scheme', async () => {
    await drawContent(buildContent([]));

    expect(getDrawnWidget().dark.props.backgroundColor).toBe(COLOR.dark);
  });

  test('mirrors its rows for a right-to-left language', async () => {
    await drawContent(buildContent(['Paint'], true));

    expect(collectValues(getDrawnWidget().light, 'text')).toEqual(['Up next', 'Late', 'Paint']);
  });

  test('draws the current entry of the stored timeline on a system update', async () => {
    await createWidget().setTimeline([
      { startMs: 0, content: buildContent(['Past']) },
      { startMs: 1, content: buildContent(['Current']) },
      { startMs: Number.MAX_SAFE_INTEGER, content: buildContent(['Future']) },
    ]);

    await runSystemUpdate(jest.fn());

    expect(collectValues(getDrawnWidget().light, 'text')).toContain('Current');
  });

  test('requests a timeline when none is stored', async () => {
    const createTimeline = jest.fn();

    await runSystemUpdate(createTimeline);

    expect(createTimeline).toHaveBeenCalled();
  });
}
