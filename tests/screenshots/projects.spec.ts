import { performGesture } from '../support/analysis-page';
import {
  chooseStartOption,
  createPresetProject,
  getControl,
  setStandInBehavior,
  tapControl,
  test,
} from '../support/app-page';
import { captureScreen, captureWhenShown } from './capture';

test('new crystal', async ({ page }) => {
  await captureScreen(page, 'projects-empty');
  await tapControl(page, 'About Cellwright');
  await captureScreen(page, 'about');
  await tapControl(page, 'Back');
  await chooseStartOption(page, 'New crystal');
  await captureScreen(page, 'new-crystal');
  await tapControl(page, /^Element:/);
  await captureScreen(page, 'element-picker');
  await tapControl(page, 'Close Choose an element');
  await tapControl(page, 'Ionic');
  await tapControl(page, /^Space group:/);
  await captureScreen(page, 'space-group-picker');
  await getControl(page, 'Number or symbol').fill('166');
  await tapControl(page, /^166/);
  await tapControl(page, /^Setting:/);
  await tapControl(page, 'Rhombohedral axes');
  await getControl(page, 'α (°)').fill('125');
  await getControl(page, 'a (Å)').fill('250');
  await captureScreen(page, 'new-crystal-errors');
  await tapControl(page, 'Close New crystal');
  await captureWhenShown(page, 'new-crystal-discard', 'Discard this crystal?');
  await tapControl(page, 'Keep editing');
  await tapControl(page, 'Layered');
  await captureScreen(page, 'new-crystal-layered');
  await tapControl(page, 'Blank');
  await captureScreen(page, 'new-crystal-blank');
});

test('project list', async ({ page }) => {
  await createPresetProject(page, 'Rock salt', 'Ionic');
  await createPresetProject(page, 'MoS₂', 'Layered');
  await createPresetProject(page, 'FCC');
  await createPresetProject(page, 'Perovskite', 'Ionic');
  await tapControl(page, 'Projects');
  await captureScreen(page, 'projects-list');
  await getControl(page, 'Name or formula').fill('zeolite');
  await captureScreen(page, 'projects-no-match');
  await tapControl(page, 'Show all projects');
  await tapControl(page, 'New project');
  await captureScreen(page, 'projects-new');
  await tapControl(page, 'Close New project');
  await getControl(page, /^Rock salt,/).click({ delay: 800 });
  await captureScreen(page, 'projects-menu');
  await tapControl(page, 'Rename');
  await captureScreen(page, 'projects-rename');
  await setStandInBehavior(page, { isWriteFailing: true });
  await tapControl(page, 'Save');
  await captureScreen(page, 'projects-save-failed');
});

test('a swiped row', async ({ page }) => {
  await createPresetProject(page, 'Graphene', 'Layered');
  await createPresetProject(page, 'HCP');
  await tapControl(page, 'Projects');
  const { x, y, width, height } = await getControl(page, /^Magnesium,/).boundingBox();
  await performGesture(page, 'Scroll', { x: x + width - 20, y: y + height / 2, xDistance: 40 - width });
  await getControl(page, 'Duplicate').waitFor();
  await captureScreen(page, 'projects-swiped');
});

test('routes without a project', async ({ page }) => {
  for (const route of ['plane', 'orbitals']) {
    await page.goto(`/${route}`);
    await getControl(page, 'Back').waitFor();
    await captureScreen(page, `${route}-empty`);
  }
});
