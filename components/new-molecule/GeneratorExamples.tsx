import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SCREEN_MARGIN } from '../../context/theme';
import { AppText } from '../common/AppText';
import { Chip, ChipGrid } from '../common/Chip';

const EXAMPLES = [
  { title: 'A formula lists its isomers', texts: ['C₄H₁₀O', 'C₆H₁₄', 'C₃H₆O'] },
  { title: 'One central atom gets its VSEPR shape', texts: ['XeF₄', 'SF₄', 'NH₄⁺', 'SO₄²⁻'] },
  { title: 'SMILES gives one molecule', texts: ['OC(=O)c1ccccc1O', 'C[C@H](N)C(=O)O'] },
];

export function GeneratorExamples({ onSelect }: { onSelect: (text: string) => void }): ReactElement {
  return (
    <View style={styles.examples}>
      {EXAMPLES.map(({ title, texts }) => (
        <View key={title}>
          <AppText variant="secondary">{title}</AppText>
          <ChipGrid>
            {texts.map((text) => (
              <Chip key={text} label={text} onPress={() => onSelect(text)} />
            ))}
          </ChipGrid>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  examples: { padding: SCREEN_MARGIN, gap: 14 },
});
