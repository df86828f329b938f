import type { TextFile } from '@/domain/outline/exportFile';
import type { Files, PickedFile } from '@/services/files';

import type { FakeFactory } from './types';

interface FakeFiles extends Files {
  sharedFiles: TextFile[];
  /** Makes the next `pickFile` call resolve with this file, without a chooser. */
  queueFile(name: string, content: string | Uint8Array): void;
}

const IS_BROWSER = typeof document !== 'undefined';

function openFileChooser(): Promise<PickedFile | null> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file' });
    input.addEventListener('cancel', () => resolve(null));
    input.addEventListener('change', () => {
      const file = input.files?.[0];
      if (!file) return resolve(null);
      resolve({
        name: file.name,
        byteCount: file.size,
        readBytes: async () => new Uint8Array(await file.arrayBuffer()),
      });
    });
    input.click();
  });
}

function downloadFile({ name, mimeType, text }: TextFile): void {
  const href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  URL.revokeObjectURL(href);
}

export const createFakeFiles: FakeFactory<FakeFiles> = () => {
  const queuedFiles: PickedFile[] = [];
  const sharedFiles: TextFile[] = [];

  return {
    sharedFiles,
    queueFile(name, content) {
      const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
      queuedFiles.push({ name, byteCount: bytes.length, readBytes: () => Promise.resolve(bytes) });
    },
    async pickFile() {
      return queuedFiles.shift() ?? (IS_BROWSER ? await openFileChooser() : null);
    },
    shareFile(file) {
      sharedFiles.push(file);
      if (IS_BROWSER) downloadFile(file);
      return Promise.resolve();
    },
  };
};
