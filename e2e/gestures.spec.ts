import { expect, test } from './support/fixtures';

const TRANSPARENT = 'rgba(0, 0, 0, 0)';
const TITLES = ['Measure', 'Paint', 'Tile', 'Clean'];

/** Returns `count` titles of one to three lines. */
function createMixedTitles(count) {
  return Array.from(
    { length: count },
    (_, index) => `Box ${index}${' with books from the tall shelf'.repeat((index % 3) * 1.5)}`,
  );
}

async function openList(device, children = TITLES) {
  await device.launch({ lists: [{ title: 'Home', children }] });
  await device.openLevel('Home');
}

test.describe('swipe', () => {
  test('the row follows the finger', async ({ device }) => {
    await openList(device);
    const getRowX = async () => (await device.getRow('Paint').boundingBox()).x;
    await device.touch.press(device.getRow('Paint'));

    await device.touch.moveBy(120);
    await expect.poll(getRowX).toBeGreaterThan(100);

    await device.touch.moveBy(-240);
    await expect.poll(getRowX).toBeLessThan(-100);
  });

  test('a swiped row loses its pressed highlight', async ({ device }) => {
    await openList(device);
    await device.touch.press(device.getRow('Paint'));
    await expect(device.getRow('Paint')).not.toHaveCSS('background-color', TRANSPARENT);

    await device.touch.moveBy(60);

    await expect(device.getRow('Paint')).toHaveCSS('background-color', TRANSPARENT);
  });

  test('the panel is disarmed once the row has returned', async ({ device }) => {
    await openList(device);

    await device.touch.swipeRight(device.getRow('Paint'));
    await expect(device.getButton('Undo')).toBeVisible();

    await expect(device.page.getByTestId('swipe-leading-armed')).toHaveCSS('opacity', '0');
  });

  test('a swipe from the screen edge does not move the row', async ({ device }) => {
    await openList(device);
    const box = await device.getRow('Paint').boundingBox();

    await device.touch.pressAt({ x: 18, y: box.y + box.height / 2 });
    await device.touch.moveBy(200);

    expect(await device.getRow('Paint').boundingBox()).toEqual(box);
  });

  test('a scroll that drifts sideways deletes nothing', async ({ device }) => {
    await openList(device, createMixedTitles(30));
    await device.touch.press(device.getRow('Box 3'));

    await device.touch.moveBy(0, -60);
    await device.touch.moveBy(-190);
    await device.touch.release();

    await device.tapButton('Back');
    await expect(device.getRow('Home')).toContainText('0 of 30 done');
  });

  test('Undo returns a deleted row to its position and size', async ({ device }) => {
    await openList(device);
    const expectedBox = await device.getRow('Paint').boundingBox();
    await device.touch.swipeLeft(device.getRow('Paint'));

    await device.tapButton('Undo');

    await expect.poll(() => device.getRow('Paint').boundingBox()).toEqual(expectedBox);
  });

  test('the snackbar stays above quick add', async ({ device }) => {
    await openList(device);

    await device.touch.swipeLeft(device.getRow('Paint'));

    const undoBox = await device.getButton('Undo').boundingBox();
    const quickAddBox = await device.getTextbox('New task').boundingBox();
    expect(undoBox.y + undoBox.height).toBeLessThanOrEqual(quickAddBox.y);
  });

  test('the snackbar does not cover the last row of a long level', async ({ device }) => {
    await openList(device, createMixedTitles(30));
    await device.addTask('Last box');
    await expect(device.getRow('Last box')).toBeInViewport({ ratio: 1 });

    await device.touch.swipeRight(device.getRow('Last box'));

    const undoBox = await device.getButton('Undo').boundingBox();
    const rowBox = await device.getRow('Last box').boundingBox();
    expect(rowBox.y + rowBox.height).toBeLessThanOrEqual(undoBox.y);
  });

  test('a swipe down on a sheet asks about unsaved changes', async ({ device }) => {
    await device.launch();
    await device.tapButton('New list');
    await device.getTextbox('List name').fill('Garden');

    await device.touch.swipe(device.getHeading('New list'), 0, 160);

    await expect(device.getHeading('Discard your changes?')).toBeVisible();
  });
});

test.describe('drag', () => {
  test('a long press drags a task to a new position', async ({ device }) => {
    await openList(device);

    await device.touch.drag(device.getRow('Measure'), 110);

    await expect.poll(() => device.getTaskTitles()).toEqual(['Paint', 'Tile', 'Measure', 'Clean']);
  });

  test('a drag that drifts sideways deletes nothing', async ({ device }) => {
    await openList(device);
    await device.touch.longPress(device.getRow('Measure'));

    await device.touch.moveBy(-180);
    await device.touch.moveBy(0, 110);
    await device.touch.release();

    await expect.poll(() => device.getTaskTitles()).toEqual(['Paint', 'Tile', 'Measure', 'Clean']);
  });

  test('a drag works after a delete', async ({ device }) => {
    await openList(device);
    await device.touch.swipeLeft(device.getRow('Measure'));
    await expect(device.page.getByText('Measure', { exact: true })).toHaveCount(0);

    await device.touch.drag(device.getRow('Clean'), -110);

    await expect.poll(() => device.getTaskTitles()).toEqual(['Clean', 'Paint', 'Tile']);
  });

  test('a long press drags a list to a new position', async ({ device }) => {
    await device.launch({ lists: [{ title: 'Flat' }, { title: 'Trip' }] });

    await device.touch.drag(device.getRow('Flat'), 140);

    await expect(device.page.getByRole('button', { name: /% done/ }).first()).toHaveAccessibleName(/^Trip/);
  });

  test('holding a dragged row at the bottom scrolls the list', async ({ device }) => {
    await openList(device, createMixedTitles(600));
    await device.touch.longPress(device.getRow('Box 0'));

    await device.touch.moveBy(0, 740 - device.touch.point.y);

    await expect(device.getHeading('Home')).not.toBeInViewport();
  });

  test('rows of mixed height stay adjacent and tappable after a drag among 600', async ({ device }) => {
    const titles = createMixedTitles(600);
    await openList(device, titles);

    await device.touch.drag(device.getRow('Box 0'), 140);

    await expect
      .poll(async () => (await device.getTaskTitles()).slice(0, 4))
      .toEqual([titles[1], titles[2], 'Box 0', 'Box 3']);
    const movedBox = await device.getRow('Box 0').boundingBox();
    const nextBox = await device.getRow('Box 3').boundingBox();
    expect(nextBox.y - movedBox.y - movedBox.height).toBeCloseTo(1);
    await device.getRow('Box 0').tap();
    await expect(device.getHeading('Box 0')).toBeVisible();
  });
});

test.describe('a level with 5,000 tasks', () => {
  test('quick add scrolls to the new row', async ({ device }) => {
    await openList(device, createMixedTitles(5000));

    await device.addTask('Last box');

    await expect(device.getRow('Last box')).toBeInViewport({ ratio: 1 });
  });

  test('a search result scrolls to its row', async ({ device }) => {
    await device.launch({ lists: [{ title: 'Home', children: createMixedTitles(5000) }] });
    await device.tapButton('Search');
    await device.page.getByRole('searchbox').fill('Box 3333');

    await device.getRow('Box 3333').tap();

    await expect(device.getRow('Box 3333').getByTestId('row-highlight')).toBeInViewport({ ratio: 1 });
  });
});
