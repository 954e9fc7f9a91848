import { createPresetProject, test } from '../support/app-page';
import { captureScreen } from './capture';

const PRESETS_BY_CATEGORY = {
  Metals: ['Simple cubic', 'BCC', 'FCC', 'HCP'],
  Semiconductors: ['Diamond', 'Zinc blende', 'Wurtzite'],
  Ionic: ['Rock salt', 'CsCl', 'Fluorite', 'Rutile'],
  Layered: ['Graphite', 'Graphene', 'h-BN', 'MoS₂'],
};

for (const [category, presets] of Object.entries(PRESETS_BY_CATEGORY)) {
  test(`presets: ${category}`, async ({ page }) => {
    for (const preset of presets) {
      await createPresetProject(page, preset, category);
      await captureScreen(page, `preset-${preset.normalize('NFKC').toLowerCase().replace(' ', '-')}`);
    }
  });
}
