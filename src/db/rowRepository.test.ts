import { buildList, buildTask } from '@test/factories';
import { createTestStorage } from '@test/storage';

import { readRows, writeRows } from './rowRepository';

async function writeAndReadRows(rows) {
  const { database } = await (await createTestStorage()).openStores();
  await writeRows(database, rows);
  return readRows(database);
}

test('reads back every field', async () => {
  const timestamp = '2025-07-20T08:00:00.123456Z';
  const common = { color: 'rose', deleted: true, deletedAt: timestamp };
  const list = buildList({ ...common, ownerId: 'user', shared: true });
  const task = buildTask({
    ...common,
    parentId: 'parent',
    notes: 'One\nTwo',
    done: true,
    completedAt: timestamp,
    deadline: timestamp,
    allDay: true,
    reminderOffsetMin: 0,
    priority: 'high',
  });

  expect(await writeAndReadRows({ lists: [list], tasks: [task] })).toEqual({ lists: [list], tasks: [task] });
});

test.each(['007', 'null', '{"a": [1]}', "'); DROP TABLE tasks; --", 'C:\\new "x"', '👩‍🔧 كَتَبَ'])(
  'keeps the title %s as text',
  async (title) => {
    const { tasks } = await writeAndReadRows({ lists: [], tasks: [buildTask({ title })] });

    expect(tasks[0].title).toBe(title);
  },
);

test('reads and writes more rows than fit in one statement', async () => {
  const ids = Array.from({ length: 4500 }, (_, index) => `task${index}`);

  const { tasks } = await writeAndReadRows({ lists: [], tasks: ids.map((id) => buildTask({ id })) });

  expect(tasks.map((task) => task.id)).toEqual(ids);
});
