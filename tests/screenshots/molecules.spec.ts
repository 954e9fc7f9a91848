import { chooseStartOption, expect, getControl, tapControl, test } from '../support/app-page';
import { dragOnCanvas, openEditor, tapCanvas } from '../support/editor-page';
import { captureScreen } from './capture';

test('new molecule', async ({ page }) => {
  await chooseStartOption(page, 'New molecule');
  await captureScreen(page, 'molecule-library');
  await tapControl(page, 'Drugs');
  await captureScreen(page, 'molecule-library-drugs');
  await getControl(page, 'Filter by name or formula').fill('paclitaxel');
  await captureScreen(page, 'molecule-library-empty');
  await tapControl(page, 'Generator');
  await captureScreen(page, 'generator-empty');
  for (const [name, text, expectedText] of [
    ['isomers', 'C4H10O', '7 isomers'],
    ['smiles', 'CC1(C)S[C@@H]2[C@H](NC(=O)Cc3ccccc3)C(=O)N2[C@H]1C(=O)O', '334.39 g/mol'],
    ['both', 'CO', 'As a formula'],
    ['vsepr', 'XeOF4', 'Square pyramidal'],
    ['error', 'CC(=O)Oc1ccccc1C(=O)(O)O', 'too many bonds'],
  ]) {
    await getControl(page, 'Formula or SMILES').fill(text);
    await expect(page.getByText(expectedText)).toBeVisible();
    await captureScreen(page, `generator-${name}`);
  }
  await tapControl(page, 'Close New molecule');
  await captureScreen(page, 'generator-discard');
});

test('2D editor', async ({ page }) => {
  await openEditor(page);
  await captureScreen(page, 'editor-empty');
  await tapControl(page, 'Ring');
  await tapCanvas(page, -100, 0);
  await tapControl(page, 'Single');
  await dragOnCanvas(page, -52, -28, -4, -56);
  await tapControl(page, 'Oxygen');
  await dragOnCanvas(page, -52, 28, -4, 56);
  await dragOnCanvas(page, -3, -56, 45, -28);
  await tapControl(page, 'Double');
  await tapCanvas(page, -3, -56);
  await tapControl(page, 'Fit drawing');
  await tapControl(page, 'Single');
  await captureScreen(page, 'editor-drawing');
  await tapControl(page, 'Close editor');
  await captureScreen(page, 'editor-discard');
});

test('2D editor warnings', async ({ page }) => {
  await openEditor(page);
  await tapControl(page, 'Nitrogen');
  await dragOnCanvas(page, 0, 0, 0, -50);
  await tapControl(page, 'Oxygen');
  await dragOnCanvas(page, 0, 0, -48, 28);
  await tapControl(page, 'Carbon');
  await dragOnCanvas(page, 0, 0, 48, 28);
  await tapControl(page, 'Wedge');
  await captureScreen(page, 'editor-stereocentre');
  await dragOnCanvas(page, 0, 0, 48, -28);
  await tapControl(page, 'Hash bond');
  await dragOnCanvas(page, 0, 0, -48, -28);
  await tapControl(page, 'Ring');
  await captureScreen(page, 'editor-valence');
  await tapControl(page, 'To 3D');
  await captureScreen(page, 'editor-build-anyway');
});
