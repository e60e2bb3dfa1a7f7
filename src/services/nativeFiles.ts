import { Directory, File, Paths } from 'expo-file-system';

import type { Services } from './types';

const EXPORT_DIRECTORY_NAME = 'exports';

export const nativeFiles: Services['files'] = {
  async writeExport({ name, text }) {
    const directory = new Directory(Paths.cache, EXPORT_DIRECTORY_NAME);
    directory.create({ idempotent: true });
    const file = new File(directory, name);
    await file.write(text);
    return file.uri;
  },

  async deleteExports() {
    const directory = new Directory(Paths.cache, EXPORT_DIRECTORY_NAME);
    if (directory.exists) directory.delete();
  },

  async pickFile() {
    // No MIME filter: file providers report .md, .tsv and .json files under inconsistent types.
    const { result: file } = await File.pickFileAsync({ mimeTypes: '*/*' });
    return file && { byteCount: file.size, readBytes: () => file.bytes() };
  },
};
