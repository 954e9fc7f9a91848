import { readStructureText } from '../src/utils/formats/read-structure-file';
import { computeCellParameters } from '../src/utils/geometry/cell';
import { createBackendStarter } from '../tests/support/test-backend';

const startBackend = createBackendStarter();
const MOLFILE = '962\n\n\n  1  0  0  0  0  0  0  0  0  0999 V2000\n    0.0000    0.0000    0.0000 O   0  0\nM  END\n';

const FAILURES = [
  ['status 429', { status: 429, headers: { 'retry-after': '30' } }, 'provider-busy'],
  [
    'status 503 with HTML',
    { status: 503, headers: { 'retry-after': '30' }, body: '<html>Busy</html>' },
    'provider-busy',
  ],
  ['status 500', { status: 500 }, 'provider-failed'],
  ['status 504', { status: 504 }, 'provider-timeout'],
  ['an HTML page', { body: '<html>Maintenance</html>' }, 'provider-failed'],
  ['a redirect', { status: 302, headers: { location: '/elsewhere' } }, 'provider-failed'],
  ['a stalled body', { isStalled: true }, 'provider-timeout'],
];

describe('molecules', () => {
  const properties = [
    { CID: 2244, Title: 'Aspirin', MolecularFormula: 'C9H8O4', MolecularWeight: '180.16' },
    { CID: 999999999 },
  ];
  const propertyReply = { '/property/': { body: { PropertyTable: { Properties: properties } } } };
  const cidsReply = { body: { IdentifierList: { CID: [0, 2244, 999999999] } } };
  const searchMolecule = (request, query) => request('/search/molecule', { query });

  test('a name gives rows, without the unknown CIDs', async () => {
    const { request } = await startBackend({ '/name/cids': cidsReply, ...propertyReply });
    expect((await searchMolecule(request, 'aspirin')).body.rows).toEqual([
      { id: '2244', title: 'Aspirin', preview: 'C9H8O4 · 180.16', source: 'pubchem' },
    ]);
  });

  test('a name travels form-encoded, with Greek letters spelled out', async () => {
    const { request, upstreamRequests } = await startBackend();
    await searchMolecule(request, '(+)-α/β & #');
    expect(new URLSearchParams(upstreamRequests[0].body).get('name')).toBe('(+)-alpha/beta & #');
  });

  test('the word match follows a name that is not found', async () => {
    const { request } = await startBackend({ 'name_type=word': cidsReply, ...propertyReply });
    expect((await searchMolecule(request, 'aspir')).body.rows).toHaveLength(1);
  });

  test('no match gives no rows', async () => {
    expect((await searchMolecule((await startBackend()).request, 'nothing')).body).toEqual({
      rows: [],
      unavailableSources: [],
    });
  });

  test('a repeated search is served from the cache', async () => {
    const { request, upstreamRequests } = await startBackend(propertyReply);
    await searchMolecule(request, '2244');
    await searchMolecule(request, '2244');
    expect(upstreamRequests).toHaveLength(1);
  });

  test('a compound without a conformer loads its 2D record, up to the end of the molfile', async () => {
    const { request } = await startBackend({ 'record_type=2d': { body: `${MOLFILE}> <DATA>\n1\n\n$$$$\n` } });
    expect((await request('/structures/962')).body).toEqual({ format: 'mol', text: MOLFILE });
  });

  test.each(FAILURES)('%s from PubChem gives an error code', async (_, reply, error) => {
    expect((await searchMolecule((await startBackend({ '/pubchem': reply })).request, 'aspirin')).body).toEqual({
      error,
    });
  });

  test('nothing is sent until Retry-After has passed', async () => {
    const { request, upstreamRequests } = await startBackend({
      '/pubchem': { status: 503, headers: { 'retry-after': '30' } },
    });
    await searchMolecule(request, 'aspirin');
    await searchMolecule(request, 'caffeine');
    expect(upstreamRequests).toHaveLength(1);
  });

  test('a 503 without Retry-After is retried once', async () => {
    const { request, upstreamRequests } = await startBackend({ '/pubchem': { status: 503 } }, {}, 10_000);
    await searchMolecule(request, 'aspirin');
    expect(upstreamRequests).toHaveLength(2);
  });
});

describe('materials', () => {
  const createEntry = (id, energy) => ({
    id,
    attributes: {
      chemical_formula_reduced: 'O2Ti',
      nsites: 6,
      _mp_stability: energy === undefined ? null : { 'gga_gga+u_r2scan': { energy_above_hull: energy } },
    },
  });
  const optimadeReply = {
    '/optimade': { body: { data: [createEntry('mp-1'), createEntry('mp-2', 0.04), createEntry('mp-3', 0)] } },
  };
  const codEntry = {
    file: '1000001',
    formula: '- O2 Ti -',
    sg: 'P 42/m n m',
    mineral: 'Rutile',
    flags: 'has coordinates',
  };
  const codReply = {
    '/cod': {
      body: [
        codEntry,
        { ...codEntry, duplicateof: 1000001 },
        { ...codEntry, status: 'retracted' },
        { ...codEntry, flags: null },
      ],
    },
  };
  const searchMaterial = async (request, query) => (await request('/search/material', { query })).body;
  const vectors = [
    [0, 2, 2],
    [2, 0, 2],
    [2, 2, 0],
  ];

  test('a formula gives computed rows by stability, then usable experimental ones', async () => {
    const { rows } = await searchMaterial((await startBackend({ ...optimadeReply, ...codReply })).request, 'TiO2');
    expect(rows.map(({ id, preview }) => [id, preview])).toEqual([
      ['mp-3', 'TiO2 · 6 sites · stable'],
      ['mp-2', 'TiO2 · 6 sites · 0.040 eV/atom above hull'],
      ['mp-1', 'TiO2 · 6 sites'],
      ['cod-1000001', 'O2Ti · P 42/m n m'],
    ]);
  });

  test.each([
    ['Ti₂O₄', '"O2Ti"', 'O4 Ti2'],
    ['caco3', '"CCaO3"', 'C Ca O3'],
    ['C6H6', '"CH"', 'C6 H6'],
  ])('%s is sent as %s and as %s', async (query, reduced, hill) => {
    const { request, upstreamRequests } = await startBackend();
    await searchMaterial(request, query);
    expect(upstreamRequests.map(({ url }) => url).sort()).toEqual([
      expect.stringContaining(`formula=${hill}&`),
      expect.stringContaining(`reduced=${reduced}&`),
    ]);
  });

  test.each(FAILURES)('%s from one provider does not hide the rows of the other', async (_, reply) => {
    const { rows, unavailableSources } = await searchMaterial(
      (await startBackend({ '/optimade': reply, ...codReply })).request,
      'TiO2',
    );
    expect([rows.length, unavailableSources]).toEqual([1, ['materials-project']]);
  });

  test('text that is no formula or ID is refused', async () => {
    expect(await searchMaterial((await startBackend()).request, 'x" OR nsites>0')).toEqual({
      error: 'invalid-material-query',
    });
  });

  test('an alphabetic ID is asked for by its number', async () => {
    const { request } = await startBackend({ '/structures/mp-134': { body: { data: createEntry('mp-134', 0) } } });
    expect((await searchMaterial(request, 'mp-aaaaaafe')).rows[0].id).toBe('mp-134');
  });

  test.each([
    [
      'without a key',
      {},
      {
        data: {
          attributes: { lattice_vectors: vectors, cartesian_site_positions: [[1, 1, 1]], species_at_sites: ['Al'] },
        },
      },
    ],
    [
      'with a key',
      { MATERIALS_PROJECT_API_KEY: 'key' },
      {
        data: [
          {
            structure: {
              lattice: { matrix: vectors },
              sites: [{ abc: [0.25, 0.25, 0.25], species: [{ element: 'Al' }] }],
            },
          },
        ],
      },
    ],
  ])('a primitive cell loads %s as a P1 CIF with its credit', async (_, settings, body) => {
    const { text } = (await (await startBackend({ 'mp-134': { body } }, settings)).request('/structures/mp-134')).body;
    const { lattice, sites } = readStructureText(text, 'mp-134.cif').structure;
    expect([computeCellParameters(lattice.vectors).gamma, sites.map(({ position }) => position)]).toEqual([
      expect.closeTo(60),
      [[0.25, 0.25, 0.25]],
    ]);
    expect(text).toMatch(/^# Materials Project, mp-134\. Licence: CC BY 4\.0/);
  });

  test('a key adds the space group', async () => {
    const data = [
      {
        material_id: 'mp-aaaaaafe',
        formula_pretty: 'Al',
        nsites: 1,
        symmetry: { symbol: 'Fm-3m' },
        energy_above_hull: 0,
      },
    ];
    const { request } = await startBackend(
      { '/materialsProject': { body: { data } } },
      { MATERIALS_PROJECT_API_KEY: 'key' },
    );
    expect((await searchMaterial(request, 'Al')).rows).toEqual([
      { id: 'mp-134', title: 'Al', preview: 'Al · Fm-3m · 1 site · stable', source: 'materials-project' },
    ]);
  });
});

test.each(['999999999', 'mp-999999999', 'cod-9999999'])('the unknown ID %s gives 404', async (id) => {
  const { request } = await startBackend({ '/optimade': { body: { data: null } } });
  expect(await request(`/structures/${id}`)).toEqual({ status: 404, body: { error: 'not-found' } });
});

test.each(['2244', 'mp-134', 'cod-1000041'])('an HTML page is never passed on as structure %s', async (id) => {
  const { request } = await startBackend({ '/': { body: '<html>Maintenance</html>' } });
  expect((await request(`/structures/${id}`)).status).toBe(502);
});
