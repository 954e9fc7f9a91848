import { ROCK_SALT } from '../../../tests/support/crystals';
import { getPureSpecies } from '../structure/structure';
import { hashStructure } from './structure-hash';

const changeFirstSite = (changes) => ({
  ...ROCK_SALT,
  sites: ROCK_SALT.sites.map((site) => (site.id === 0 ? { ...site, ...changes } : site)),
});

test.each([
  ['a moved site', changeFirstSite({ position: [0.00001, 0, 0] })],
  ['another element', changeFirstSite({ species: getPureSpecies('K') })],
  [
    'another cell',
    {
      ...ROCK_SALT,
      lattice: {
        ...ROCK_SALT.lattice,
        vectors: ROCK_SALT.lattice.vectors.map((row) => row.map((value) => 1.001 * value)),
      },
    },
  ],
])('%s changes the hash', (_, structure) => {
  expect(hashStructure(structure)).not.toBe(hashStructure(ROCK_SALT));
});

test('a label and a round trip through storage leave the hash', () => {
  expect(hashStructure(JSON.parse(JSON.stringify(changeFirstSite({ label: 'Na1' }))))).toBe(hashStructure(ROCK_SALT));
});
