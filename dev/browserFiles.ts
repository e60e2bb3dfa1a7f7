import type { PickedFile } from '../src/domain/textFile';
import type { Services } from '../src/services/types';

const fileNamesByUrl = new Map<string, string>();

function toPickedFile(file: File): PickedFile {
  return { byteCount: file.size, readBytes: async () => new Uint8Array(await file.arrayBuffer()) };
}

export const browserFiles: Services['files'] = {
  async writeExport({ name, text }) {
    const url = URL.createObjectURL(new Blob([text]));
    fileNamesByUrl.set(url, name);
    return url;
  },

  async deleteExports() {
    for (const url of fileNamesByUrl.keys()) URL.revokeObjectURL(url);
    fileNamesByUrl.clear();
  },

  pickFile: () =>
    new Promise((resolve) => {
      const input = document.createElement('input');
      input.type = 'file';
      input.onchange = () => resolve(input.files?.[0] ? toPickedFile(input.files[0]) : null);
      input.oncancel = () => resolve(null);
      input.click();
    }),
};

/** Downloads the file instead of opening a share sheet. */
export const browserSharing: Services['sharing'] = {
  isAvailableAsync: async () => true,

  async shareAsync(url) {
    const link = document.createElement('a');
    link.href = url;
    link.download = fileNamesByUrl.get(url) ?? '';
    link.click();
  },
};
