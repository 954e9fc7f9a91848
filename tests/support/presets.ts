import { buildRecipeCrystal, createRecipe, suggestRecipeName } from '../../src/data/presets/crystal-recipe';
import { getPreset } from '../../src/data/presets/presets';
import type { ProjectDraft } from '../../src/data/projects/types';

export function createPresetDraft(label: string): ProjectDraft {
  const recipe = createRecipe(getPreset(label));
  return { name: suggestRecipeName(recipe), source: 'preset', structure: buildRecipeCrystal(recipe) };
}
