import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { nativeFiles } from '../../src/data/services/native-files';
import { MAX_FILE_SIZE_BYTES } from '../../src/utils/formats/file-limits';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({ File: jest.fn(), Paths: { cache: 'file:///cache' } }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

function mockFile(overrides = {}) {
  const file = {
    uri: 'file:///cache/a.cif',
    size: 3,
    base64: jest.fn(async () => 'YWJj'),
    delete: jest.fn(),
    create: jest.fn(),
    write: jest.fn(),
    ...overrides,
  };
  File.mockImplementation(() => file);
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ name: 'a.cif', uri: file.uri }] });
  return file;
}

test('a picked file is read, and its copy deleted', async () => {
  const file = mockFile();
  expect(await (await nativeFiles.pickFile()).readChunks()).toEqual(['YWJj']);
  expect(file.delete).toHaveBeenCalled();
});

test('a cancelled picker gives no file', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await nativeFiles.pickFile()).toBeNull();
});

test('a file over the limit is refused without being read', async () => {
  const file = mockFile({ size: MAX_FILE_SIZE_BYTES + 1 });
  await expect((await nativeFiles.pickFile()).readChunks()).rejects.toMatchObject({ code: 'file-too-large' });
  expect(file.base64).not.toHaveBeenCalled();
});

test("another app's file is never deleted", async () => {
  const file = mockFile();
  await nativeFiles.receiveFile('content://provider/17').readChunks();
  expect(file.delete).not.toHaveBeenCalled();
});

test('an export is written before it is shared', async () => {
  const file = mockFile();
  await nativeFiles.shareFile({ name: 'a.cif', mimeType: 'application/octet-stream', content: 'data_a' });
  expect(file.write).toHaveBeenCalledWith('data_a');
  expect(shareAsync).toHaveBeenCalledWith(file.uri, expect.objectContaining({ mimeType: 'application/octet-stream' }));
});
