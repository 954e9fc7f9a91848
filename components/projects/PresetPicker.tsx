import { memo, useMemo, type ReactElement } from 'react';
import { View } from 'react-native';

import { createStyles } from '../../context/theme';
import { buildRecipeCrystal, createPresetDisplay, createRecipe } from '../../src/data/presets/crystal-recipe';
import { getPreset, PRESET_CATEGORIES, PRESETS, type Preset } from '../../src/data/presets/presets';
import { buildThumbnail } from '../../src/utils/scene/thumbnail';
import { AppText } from '../common/AppText';
import { Chip, ChipRow } from '../common/Chip';
import { Touchable } from '../common/Touchable';
import { StructureThumbnail } from '../thumbnail/StructureThumbnail';

/** Part of a fifth tile shows on the narrowest phone, as a sign that the row scrolls. */
const TILE_SIZE = 64;

interface PresetPickerProps {
  readonly preset: Preset;
  readonly onChange: (preset: Preset) => void;
}

export const PresetThumbnail = memo(function PresetThumbnail({
  preset,
  size,
  hasTile,
}: {
  preset: Preset;
  size: number;
  hasTile?: boolean;
}): ReactElement {
  const thumbnail = useMemo(() => {
    const crystal = buildRecipeCrystal(createRecipe(preset));
    return buildThumbnail(crystal, createPresetDisplay(preset, crystal));
  }, [preset]);
  return <StructureThumbnail thumbnail={thumbnail} size={size} hasTile={hasTile} />;
});

/** Stands beside the panel's title, since a fifth category would be out of sight on a narrow phone. */
export function BlankLatticeChip({ preset, onChange }: PresetPickerProps): ReactElement {
  const blankPreset = getPreset('Blank lattice');
  const isSelected = preset === blankPreset;
  return <Chip label="Blank" isSelected={isSelected} onPress={() => !isSelected && onChange(blankPreset)} />;
}

export function PresetPicker({ preset, onChange }: PresetPickerProps): ReactElement {
  const styles = useStyles();
  const listPresets = (category: Preset['category']): Preset[] =>
    PRESETS.filter((candidate) => candidate.category === category);
  return (
    <View style={styles.picker}>
      <ChipRow>
        {PRESET_CATEGORIES.map((category) => (
          <Chip
            key={category}
            label={category}
            isSelected={category === preset.category}
            onPress={() => category !== preset.category && onChange(listPresets(category)[0])}
          />
        ))}
      </ChipRow>
      <ChipRow key={preset.category}>
        {listPresets(preset.category).map((candidate) => {
          const isSelected = candidate === preset;
          return (
            <Touchable
              key={candidate.label}
              label={candidate.label}
              role="radio"
              aria-checked={isSelected}
              onPress={() => onChange(candidate)}
              style={styles.tile}
            >
              <View style={[styles.ring, isSelected && styles.selectedRing]}>
                <PresetThumbnail preset={candidate} size={TILE_SIZE} />
              </View>
              <AppText variant="caption" color={isSelected ? 'primary' : 'text'} maxFontSizeMultiplier={1.2}>
                {candidate.label}
              </AppText>
            </Touchable>
          );
        })}
      </ChipRow>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  picker: { gap: 6 },
  tile: { alignItems: 'center', gap: 3 },
  ring: { padding: 2, borderRadius: 17, borderWidth: 2, borderColor: 'transparent' },
  selectedRing: { borderColor: colors.primary },
}));
