import { computeSignedVolume, readOrbitalFixture, selectField } from '../../../tests/support/orbital-fixtures';
import { readCube } from '../formats/cube/read-cube';
import { readMolden } from '../formats/molden/read-molden';
import { buildLobes } from './lobes';
import { decodeMesh } from './mesh';

const moldenField = selectField(readMolden(readOrbitalFixture('water.molden')).dataset, 4);
const cubeField = selectField(readCube(readOrbitalFixture('water-homo.cube')).dataset, 0);

function computeLobeVolumes(request) {
  const { positive, negative } = buildLobes(request).lobes;
  return [positive, negative].map((mesh) => computeSignedVolume(decodeMesh(mesh)));
}

test("gives water's lone pair two lobes of equal volume", () => {
  const [positiveVolume, negativeVolume] = computeLobeVolumes({ ...moldenField, fieldKey: 'molden', isovalue: 0.02 });
  expect(positiveVolume / negativeVolume).toBeCloseTo(1, 2);
});

test('draws the same lobe from the Molden file and from its coarse cube', () => {
  const [moldenVolume] = computeLobeVolumes({ ...moldenField, fieldKey: 'molden', isovalue: 0.02 });
  const [cubeVolume] = computeLobeVolumes({ ...cubeField, fieldKey: 'cube', isovalue: 0.02 });
  expect(cubeVolume / moldenVolume).toBeCloseTo(1, 1);
});

test('changes the isovalue of the loaded field without its chunks', () => {
  const request = { ...moldenField, fieldKey: 'molden', isovalue: 0.02 };
  const [initialVolume] = computeLobeVolumes(request);
  const [smallerVolume] = computeLobeVolumes({ ...request, chunks: [], isovalue: 0.1 });
  expect(smallerVolume).toBeLessThan(initialVolume / 2);
});

test('reports a field that is not loaded', () => {
  expect(buildLobes({ ...moldenField, chunks: [], fieldKey: 'other', isovalue: 0.02 })).toEqual({ lobes: null });
});
