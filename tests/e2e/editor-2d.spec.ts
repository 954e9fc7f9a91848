import { expect, getControl, tapControl, test } from '../support/app-page';
import { dragOnCanvas, drawEthane, getCanvasFrame, openEditor, tapCanvas, touchCanvas } from '../support/editor-page';

const getTitle = (page, formula) => page.getByRole('heading', { name: formula, exact: true });

test('a drawing opens in the Workspace in one step', async ({ page }) => {
  await drawEthane(page);
  await tapControl(page, 'Projects');
  await expect(getControl(page, /^Ethane, C₂H₆ · 8 atoms/)).toBeVisible();
});

test('taps and drags with several tools draw 2-naphthol', async ({ page }) => {
  await openEditor(page);
  await tapControl(page, 'Ring');
  await tapCanvas(page, -100, 0);
  await tapCanvas(page, -52, 0);
  await expect(getTitle(page, 'C₁₀H₈')).toBeVisible();
  await tapControl(page, 'Oxygen');
  await dragOnCanvas(page, 45, -28, 95, -60);
  await expect(getTitle(page, 'C₁₀H₈O')).toBeVisible();
  await expect(getCanvasFrame(page).locator('text')).toHaveText(['O', 'H']);
  await tapControl(page, 'Undo');
  await expect(getCanvasFrame(page).locator('text')).toHaveCount(0);
});

test('pinch and two-finger pan move the view and never draw', async ({ page }) => {
  await openEditor(page);
  await dragOnCanvas(page, 0, 0, 56, 0);
  await expect(getTitle(page, 'C₂H₆')).toBeVisible();
  const measureMolecule = () => getCanvasFrame(page).locator('#molecule').boundingBox();
  const initialBox = await measureMolecule();

  // The first finger of each gesture lands on an atom, where it would draw if it were alone.
  await touchCanvas(page, { start: [0, 0], end: [0, 80] }, { start: [100, 0], end: [100, 80] });
  await expect.poll(async () => (await measureMolecule()).y - initialBox.y).toBeCloseTo(80, -1);
  await touchCanvas(page, { start: [0, 80], end: [-40, 80] }, { start: [80, 80], end: [120, 80] });
  await expect.poll(async () => (await measureMolecule()).width / initialBox.width).toBeCloseTo(2, 1);
  await touchCanvas(page, { start: [-100, -100] }, { start: [100, -100] });

  await tapControl(page, 'Undo');
  await expect(page.getByText('Tap or drag to draw')).toBeVisible();
  await expect(getControl(page, 'Undo')).toBeDisabled();
});
