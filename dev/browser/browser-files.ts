import { splitBase64, type FileService, type SourceFile } from '../../src/data/services/files';
import { encodeBase64 } from '../../src/utils/encoding/base64';
import { assertFileSize } from '../../src/utils/formats/file-limits';

function createSourceFile(file: File): SourceFile {
  return {
    name: file.name,
    async readChunks() {
      assertFileSize(file.size);
      return splitBase64(encodeBase64(new Uint8Array(await file.arrayBuffer())));
    },
  };
}

/** A file input stands in for the document picker, and a download for the share sheet. */
export const browserFiles: FileService = {
  pickFile: () =>
    new Promise((resolve) => {
      const input = Object.assign(document.createElement('input'), { type: 'file' });
      input.onchange = input.oncancel = () => resolve(input.files?.[0] ? createSourceFile(input.files[0]) : null);
      input.click();
    }),

  receiveFile(url) {
    throw new Error(`the browser preview has no "Open with", but received ${url}`);
  },

  async shareFile({ name, mimeType, content }) {
    const href = URL.createObjectURL(new Blob([content as BlobPart], { type: mimeType }));
    Object.assign(document.createElement('a'), { href, download: name }).click();
  },
};
