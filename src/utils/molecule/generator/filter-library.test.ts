import { filterLibrary } from './filter-library';

const molecules = [
  { name: 'Methanol', formula: 'CH4O' },
  { name: 'Ethanol', formula: 'C2H6O' },
  { name: 'Sulfur hexafluoride', formula: 'F6S' },
  { name: '1,3-Butadiene', formula: 'C4H6' },
];

test.each([
  [' ETHANOL ', ['Ethanol', 'Methanol']],
  ['1 3 buta', ['1,3-Butadiene']],
  ['C₂H', ['Ethanol']],
  ['sf6', ['Sulfur hexafluoride']],
  ['CH3CH2OH', ['Ethanol']],
  ['[.*', []],
])('%j finds %j', (query, expectedNames) => {
  expect(filterLibrary(molecules, query).map(({ name }) => name)).toEqual(expectedNames);
});
