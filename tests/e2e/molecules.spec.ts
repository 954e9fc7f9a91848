import { chooseStartOption, expect, getControl, tapControl, test } from '../support/app-page';

test('a library molecule opens in the Workspace', async ({ page }) => {
  await chooseStartOption(page, 'New molecule');
  await getControl(page, 'Filter by name or formula').fill('caffeine');
  await tapControl(page, 'Caffeine, C₈H₁₀N₄O₂');
  await expect(page).toHaveURL(/workspace/);
  await tapControl(page, 'Projects');
  await expect(getControl(page, /^Caffeine, C₈H₁₀N₄O₂ · 24 atoms/)).toBeVisible();
});

test('an isomer of a typed formula is built in the worker', async ({ page }) => {
  await chooseStartOption(page, 'New molecule');
  await tapControl(page, 'Generator');
  await getControl(page, 'Formula or SMILES').pressSequentially('C6H14');
  await expect(page.getByText('5 isomers')).toBeVisible();
  await tapControl(page, 'Build CC(C)C(C)C');
  await expect(page).toHaveURL(/workspace/);
  await tapControl(page, 'Projects');
  await expect(getControl(page, /C₆H₁₄ · 20 atoms/)).toBeVisible();
});
