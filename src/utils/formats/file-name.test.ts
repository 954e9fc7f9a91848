import { createFileName } from './file-name';

test.each([
  ['../a/b\\c', 'a b c.cif'],
  ['"5%" TiO₂\n#2?', '5 TiO₂ 2.cif'],
  ['...', 'structure.cif'],
])('the project %j has the file name %s', (projectName, expected) => {
  expect(createFileName(projectName, 'cif')).toBe(expected);
});
