import { importText } from '../../src/utils/formats/import-project';
import { listMaterialRecords, listMoleculeRecords } from './sample-records';

test.each([
  ['molecule', listMoleculeRecords],
  ['material', listMaterialRecords],
])('the ten %s records import without a notice', (_, listRecords) => {
  const notices = listRecords().map(
    ({ structure: { format, text } }) => importText({ fileName: `record.${format}`, text }).notices,
  );
  expect(notices).toEqual(new Array(10).fill([]));
});
