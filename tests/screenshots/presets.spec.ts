import { createPresetProject, test } from '../support/app-page';
import { captureScreen } from './capture';

const PRESETS_BY_CATEGORY = {
  Metals: ['BCC', 'FCC', 'HCP'],
  Semiconductors: ['Diamond', 'Wurtzite'],
  Ionic: ['Rock salt', 'Fluorite', 'Rutile'],
  Layered: ['Graphite', 'Graphene', 'MoS₂'],
};

for (const [category, presets] of Object.entries(PRESETS_BY_CATEGORY)) {
  test(`presets: ${category}`, async ({ page }) => {
    for (const preset of presets) {
      await createPresetProject(page, preset, category);
      await captureScreen(page, `preset-${preset.normalize('NFKC').toLowerCase().replace(' ', '-')}`);
    }
  });
}
