import { createPresetDraft } from '../../../tests/support/presets';
import { createScene } from '../../../tests/support/scene-instances';
import { createOpeningRotation } from './opening-rotation';
import { createObliqueRotation } from './orientation';

function openPreset(label) {
  const { latticeVectors, bounds } = createScene(createPresetDraft(label).structure, { showPrism: true });
  return { latticeVectors, rotation: createOpeningRotation(latticeVectors, bounds.pointSets[0]) };
}

test('graphene opens along c', () => {
  expect(openPreset('Graphene').rotation[2][2]).toBeCloseTo(1);
});

test.each(['Graphite', 'Simple cubic'])('%s opens obliquely', (label) => {
  const { latticeVectors, rotation } = openPreset(label);
  expect(rotation).toEqual(createObliqueRotation(latticeVectors));
});
