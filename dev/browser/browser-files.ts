import type { FileService } from '../../src/data/services/files';

export const browserFiles: FileService = {
  async shareFile({ name, mimeType, content }) {
    const href = URL.createObjectURL(new Blob([content as BlobPart], { type: mimeType }));
    Object.assign(document.createElement('a'), { href, download: name }).click();
  },
};
