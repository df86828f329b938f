import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { createFiles } from './files';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const TEXT_FILE = { name: 'Trip.md', mimeType: 'text/markdown', text: '# Trip' };

const getLastSharedFile = () => new File(shareAsync.mock.lastCall[0]);

test('returns null when the picker is cancelled', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await createFiles().pickFile()).toBeNull();
});

test('returns the name, size and bytes of the picked file', async () => {
  const cachedFile = new File(Paths.cache, 'picked');
  cachedFile.write('Pack');
  getDocumentAsync.mockResolvedValue({
    canceled: false,
    assets: [{ name: 'Trip.txt', uri: cachedFile.uri }],
  });

  const file = await createFiles().pickFile();

  expect(file).toMatchObject({ name: 'Trip.txt', byteCount: 4 });
  expect(Buffer.from(await file.readBytes()).toString()).toBe('Pack');
});

test('shares a written file with its MIME type', async () => {
  await createFiles().shareFile(TEXT_FILE);

  expect(await getLastSharedFile().text()).toBe('# Trip');
  expect(shareAsync.mock.lastCall[1]).toMatchObject({ mimeType: 'text/markdown' });
});

test('deletes the previous export', async () => {
  await createFiles().shareFile(TEXT_FILE);
  const previousFile = getLastSharedFile();

  await createFiles().shareFile({ ...TEXT_FILE, name: 'Work.md' });

  expect(previousFile.exists).toBe(false);
});
