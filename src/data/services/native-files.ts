import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { DomainError, getErrorMessage } from '../../utils/errors';
import { assertFileSize } from '../../utils/formats/file-limits';
import { splitBase64, type FileService } from './files';
import { getFileNameFromUrl, isInboxUrl } from './file-url';

function convertError(error: unknown, code: string): DomainError {
  return error instanceof DomainError ? error : new DomainError(code, `${code}: ${getErrorMessage(error)}`);
}

function deleteCopy(uri: string): void {
  try {
    new File(uri).delete();
  } catch (error) {
    // The copy only takes up space, which is no reason to fail an import.
    console.warn(`could not delete ${uri}: ${getErrorMessage(error)}`);
  }
}

/** `base64()` encodes off the JavaScript thread and, unlike `open()`, reads any content provider on Android. */
async function readChunks(uri: string, isTemporaryCopy: boolean): Promise<string[]> {
  try {
    const file = new File(uri);
    assertFileSize(file.size);
    return splitBase64(await file.base64());
  } catch (error) {
    throw convertError(error, 'file-unreadable');
  } finally {
    if (isTemporaryCopy) deleteCopy(uri);
  }
}

export const nativeFiles: FileService = {
  async pickFile() {
    // The system knows no MIME types for these formats, so any narrower filter would disable them.
    const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true }).catch((error: unknown) => {
      throw convertError(error, 'file-unreadable');
    });
    return assets && { name: assets[0].name, readChunks: () => readChunks(assets[0].uri, true) };
  },

  receiveFile: (url) => ({ name: getFileNameFromUrl(url), readChunks: () => readChunks(url, isInboxUrl(url)) }),

  // The file stays in the cache, where the receiving app may still be reading it.
  async shareFile({ name, mimeType, content }) {
    try {
      const file = new File(Paths.cache, name);
      file.create({ overwrite: true });
      file.write(content);
      await shareAsync(file.uri, { mimeType, dialogTitle: name });
    } catch (error) {
      throw convertError(error, 'file-share-failed');
    }
  },
};
