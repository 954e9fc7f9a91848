import { addSpecies, getMaxOccupancy, setOccupancy, substituteSpecies } from './species';

const createSpecies = (occupancies) =>
  Object.entries(occupancies).map(([element, occupancy]) => ({ element, occupancy }));

describe('species', () => {
  test('gives a new element the vacant occupancy', () => {
    expect(addSpecies(createSpecies({ Fe: 0.75 }), 'Ni')).toEqual(createSpecies({ Fe: 0.75, Ni: 0.25 }));
  });

  test('halves the main element of a full site for a new one', () => {
    expect(addSpecies(createSpecies({ Ti: 1 }), 'Zr')).toEqual(createSpecies({ Ti: 0.5, Zr: 0.5 }));
  });

  test('keeps the main element first', () => {
    expect(setOccupancy(createSpecies({ Ti: 0.5, Zr: 0.4 }), 'Ti', 0.1)[0].element).toBe('Zr');
  });

  test('merges an element into one that the site has', () => {
    expect(substituteSpecies(createSpecies({ Ti: 0.5, Zr: 0.25 }), 'Zr', 'Ti')).toEqual(createSpecies({ Ti: 0.75 }));
  });

  test('lets 0.1 be typed beside 0.9', () => {
    expect(getMaxOccupancy(createSpecies({ Ti: 0.9, Zr: 0.05 }), 'Zr')).toBe(0.1);
  });
});
