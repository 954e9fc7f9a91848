import { act, screen } from 'expo-router/testing-library';

import { createObliqueRotation } from '../../src/utils/camera/orientation';
import { readStructureText } from '../../src/utils/formats/read-structure-file';
import { writeStructureFile } from '../../src/utils/formats/write-structure-file';
import { buildSupercell } from '../../src/utils/structure/edits/supercell';
import { ALUMINUM } from '../support/crystals';
import { pressControl, renderApp } from '../support/render-app';
import { isViewportBusy, readViewport } from '../support/viewport-screen';

const CRYSTAL = buildSupercell(ALUMINUM, [8, 8, 8]);

function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

describe('a crystal of 2,048 sites', () => {
  async function openCrystal() {
    await renderApp({ url: '/workspace', projects: [{ name: 'Block', source: 'import', structure: CRYSTAL }] });
    return readViewport();
  }

  test('opens in the view of a crystal once it is drawn', async () => {
    const { camera } = await openCrystal();
    expect(camera.rotation).toEqual(createObliqueRotation(CRYSTAL.lattice.vectors));
  });

  test('shows progress until all its atoms are selected', async () => {
    await openCrystal();
    await pressControl('More ways to select');
    await pressControl('Select all');
    expect(isViewportBusy()).toBe(true);
    await screen.findByLabelText(/2,048 selected$/);
    expect(isViewportBusy()).toBe(false);
  });
});

describe('a trajectory of 2,048 atoms', () => {
  async function openTrajectory() {
    const text = writeStructureFile(CRYSTAL, 'extxyz', 'Block').repeat(5);
    const { structure, dataset } = readStructureText(text, 'block.xyz');
    await renderApp({ url: '/analysis', projects: [{ name: 'Block', source: 'import', structure, dataset }] });
    return readViewport();
  }

  test('shows progress before the next frame', async () => {
    await openTrajectory();
    await pressControl('Next frame');
    expect(isViewportBusy()).toBe(true);
  });

  test('draws new frames while it plays', async () => {
    const { scene: firstScene } = await openTrajectory();
    await pressControl('Play');
    await advanceTime(60);
    expect((await readViewport()).scene).not.toBe(firstScene);
  });
});
