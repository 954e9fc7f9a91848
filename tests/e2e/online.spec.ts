import { REQUEST_TIMEOUT_MS } from '../../src/data/services/online';
import { chooseStartOption, expect, getControl, setStandInBehavior, tapControl, test } from '../support/app-page';
import { askQuestion, holdMicrophone, submitSearch } from '../support/online-page';

const STAND_IN_ANSWER = 'This answer comes from a development stand-in';

test('acceptance check 10: offline, search shows its notice and a library molecule still builds', async ({ page }) => {
  await page.keyboard.press('F2');
  await tapControl(page, 'Offline');
  await tapControl(page, 'Done');
  await page.context().setOffline(true);
  await chooseStartOption(page, 'Search online');
  await submitSearch(page, 'aspirin');
  await expect(getControl(page, 'Try again')).toBeVisible();
  await expect(page.getByText('Search needs a connection; modelling still works.')).toBeVisible();
  await tapControl(page, 'Back');
  await chooseStartOption(page, 'New molecule');
  await getControl(page, 'Filter by name or formula').fill('aspirin');
  await tapControl(page, 'Aspirin, C₉H₈O₄');
  await expect(page).toHaveURL(/workspace/);
  await tapControl(page, 'Projects');
  await expect(getControl(page, /^Aspirin, C₉H₈O₄ · 21 atoms/)).toBeVisible();
});

test('acceptance check 12: with the microphone denied there is no button, and a typed question gets a reply', async ({
  page,
}) => {
  await setStandInBehavior(page, { microphone: 'denied' });
  await tapControl(page, 'Assistant');
  await askQuestion(page, 'What is a Bravais lattice?');
  await expect(page.getByText(STAND_IN_ANSWER)).toBeVisible();
  await expect(page.getByLabel('Hold to talk')).toHaveCount(0);
});

test('a search times out, and its retry finds a material that opens', async ({ page }) => {
  await page.clock.install();
  await setStandInBehavior(page, { search: 'timeout' });
  await chooseStartOption(page, 'Search online');
  await tapControl(page, 'Material');
  await submitSearch(page, 'SrTiO3');
  await expect(page.getByText('Searching…')).toBeVisible();
  await page.clock.fastForward(REQUEST_TIMEOUT_MS);
  await expect(page.getByText('No answer after 15 s')).toBeVisible();
  await setStandInBehavior(page, { search: 'answer' });
  await tapControl(page, 'Try again');
  await tapControl(page, /mp-5229/);
  await expect(page).toHaveURL(/workspace/);
  await tapControl(page, 'Projects');
  await expect(getControl(page, /^SrTiO₃ \(mp-5229\), SrTiO₃ · 5 /)).toBeVisible();
});

test('a question times out, and its retry is answered', async ({ page }) => {
  await page.clock.install();
  await setStandInBehavior(page, { assistant: 'timeout' });
  await tapControl(page, 'Assistant');
  await askQuestion(page, 'Why is diamond hard?');
  await expect(page.getByText('Waiting for the answer…')).toBeVisible();
  await page.clock.fastForward(REQUEST_TIMEOUT_MS);
  await expect(page.getByText('No answer after 15 s')).toBeVisible();
  await setStandInBehavior(page, { assistant: 'answer' });
  await tapControl(page, 'Retry');
  await expect(page.getByText(STAND_IN_ANSWER)).toBeVisible();
});

test('holding the microphone button puts the transcript in the box', async ({ page }) => {
  await tapControl(page, 'Assistant');
  const release = await holdMicrophone(page);
  await expect(page.getByText('Listening…')).toBeVisible();
  await release();
  await expect(getControl(page, 'Question')).toHaveValue('What is a Brillouin zone?');
});
