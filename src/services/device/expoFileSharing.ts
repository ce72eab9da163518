import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { FileSharing } from './fileSharing';

const getExportDirectory = () => new Directory(Paths.cache, 'export');

function eraseArchive() {
  const directory = getExportDirectory();
  if (directory.exists) directory.delete();
}

export const expoFileSharing: FileSharing = {
  // The archive outlives the share sheet, because the receiving app may read it later on Android.
  async shareArchive({ url, headers, fileName }) {
    eraseArchive();
    const directory = getExportDirectory();
    directory.create();
    const archive = await File.downloadFileAsync(url, new File(directory, fileName), { headers });
    await shareAsync(archive.uri, { mimeType: 'application/zip', UTI: 'public.zip-archive' });
  },
  eraseArchive,
};
