import { getFileNameFromUrl, isInboxUrl } from './file-url';

test.each([
  ['file:///app/Documents/Inbox/my%20slab.cif', 'my slab.cif'],
  ['file:///app/Documents/Inbox/POSCAR', 'POSCAR'],
  ['content://provider/document/primary%3ADownload%2Fquartz.cif', 'quartz.cif'],
  ['content://provider/document/msf%3A4711', ''],
  ['content://provider/100%.xyz', '100%.xyz'],
])('%s has the file name "%s"', (url, expected) => {
  expect(getFileNameFromUrl(url)).toBe(expected);
});

test.each([
  ['file:///app/Documents/Inbox/quartz.cif', true],
  ['file:///app/Documents/Inbox/..%2FSQLite%2Fprojects.db', false],
  ['file:///storage/Download/quartz.cif', false],
  ['content://provider/Documents/Inbox/quartz.cif', false],
])('%s is a temporary copy: %s', (url, expected) => {
  expect(isInboxUrl(url)).toBe(expected);
});
