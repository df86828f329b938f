import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { TextFile } from '@/domain/outline/exportFile';

export interface PickedFile {
  name: string;
  byteCount: number;
  readBytes(): Promise<Uint8Array>;
}

export interface Files {
  /** Opens the system file picker. Resolves with null if the user cancels. */
  pickFile(): Promise<PickedFile | null>;
  /** Opens the system share sheet. */
  shareFile(file: TextFile): Promise<void>;
}

export function createFiles(): Files {
  return {
    async pickFile() {
      // No type filter: systems report OPML and Markdown under many types, or under none.
      const asset = (await getDocumentAsync({ copyToCacheDirectory: true })).assets?.[0];
      if (!asset) return null;
      const file = new File(asset.uri);
      return { name: asset.name, byteCount: file.size, readBytes: () => file.bytes() };
    },

    async shareFile({ name, mimeType, text }) {
      // The receiving app may read the file after the sheet has closed, so it is kept until the next export.
      const directory = new Directory(Paths.cache, 'export');
      if (directory.exists) directory.delete();
      directory.create();

      const file = new File(directory, name);
      file.create();
      file.write(text);
      await shareAsync(file.uri, { mimeType, dialogTitle: name });
    },
  };
}
