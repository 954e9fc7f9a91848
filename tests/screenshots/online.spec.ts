import { REQUEST_TIMEOUT_MS } from '../../src/data/services/online';
import {
  chooseStartOption,
  createPresetProject,
  expect,
  getControl,
  setStandInBehavior,
  tapControl,
  test,
} from '../support/app-page';
import { askQuestion, holdMicrophone, submitSearch } from '../support/online-page';
import { captureScreen } from './capture';

test('search', async ({ page }) => {
  await chooseStartOption(page, 'Search online');
  await captureScreen(page, 'search-start');
  await submitSearch(page, 'e');
  await expect(getControl(page, /^Caffeine/)).toBeVisible();
  await setStandInBehavior(page, { search: 'error' });
  await tapControl(page, /^Benzene/);
  await captureScreen(page, 'search-load-error');
  await submitSearch(page, 'aspirin');
  await captureScreen(page, 'search-error');
  await setStandInBehavior(page, { search: 'timeout' });
  await tapControl(page, 'Try again');
  await captureScreen(page, 'search-loading');
  await setStandInBehavior(page, { search: 'answer' });
  await tapControl(page, 'Material');
  await captureScreen(page, 'search-empty');
  await setStandInBehavior(page, { search: 'partial' });
  await submitSearch(page, 'a');
  await captureScreen(page, 'search-partial');
  await setStandInBehavior(page, { isOffline: true });
  await captureScreen(page, 'search-offline');
});

test('assistant', async ({ page }) => {
  await createPresetProject(page, 'Perovskite', 'Ionic');
  await tapControl(page, 'Assistant');
  await captureScreen(page, 'assistant-start');
  await page.clock.install();
  await askQuestion(page, 'Why is the (100) peak so weak here?');
  await expect(page.getByText('development stand-in')).toBeVisible();
  await setStandInBehavior(page, { assistant: 'timeout' });
  await askQuestion(page, 'And if I replace Sr with Ba?');
  await captureScreen(page, 'assistant-sending');
  await page.clock.fastForward(REQUEST_TIMEOUT_MS);
  await captureScreen(page, 'assistant-failed');

  await setStandInBehavior(page, { recognitionMode: 'system' });
  const releaseForNotice = await holdMicrophone(page);
  await expect(getControl(page, 'Allow')).toBeVisible();
  await releaseForNotice();
  await captureScreen(page, 'assistant-speech-notice');
  await tapControl(page, 'Allow');
  const release = await holdMicrophone(page);
  await page.clock.runFor(3000);
  await captureScreen(page, 'assistant-listening');
  await release();
  await captureScreen(page, 'assistant-transcript');

  await setStandInBehavior(page, { isOffline: true, isWriteFailing: true, microphone: 'denied' });
  await tapControl(page, /^Attach/);
  await tapControl(page, 'Projects');
  await tapControl(page, 'Assistant');
  await tapControl(page, 'Send');
  await getControl(page, 'Question').fill('How does the tolerance factor change when the A site is larger than this?');
  await captureScreen(page, 'assistant-offline');
  await tapControl(page, 'Clear chat');
  await captureScreen(page, 'assistant-clear');
});
