import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getErrorText } from '../../src/data/error-text';
import { describeExportLosses, getTargetFileName, listExportOptions } from '../../src/data/export-options';
import { useExport } from '../../src/hooks/useExport';
import { formatCount } from '../../src/utils/text/number-text';
import { Button } from '../common/Button';
import { FileCaption } from '../common/FileCaption';
import { ICONS } from '../common/icons';
import { Notice } from '../common/Notice';
import { Panel } from '../common/Panel';
import type { WorkspacePanelProps } from '../workspace/types';
import { FormatCard } from './FormatCard';

export function ExportPanel({ document, capturePng, onClose }: WorkspacePanelProps): ReactElement {
  const { project, structure } = document;
  const options = useMemo(() => listExportOptions(structure), [structure]);
  const [{ target, label }, setOption] = useState(options[0]);
  const losses = useMemo(() => describeExportLosses(structure, target), [structure, target]);
  const { isSharing, error, shareExport } = useExport(project.name, structure, capturePng);

  async function handleShare(): Promise<void> {
    if (await shareExport(target)) onClose();
  }

  // What the file will lack stays beside the button, so it cannot be scrolled out of sight.
  const footer = (
    <>
      {error ? <Notice tone="error" message={getErrorText(error)} /> : losses && <Notice message={losses} />}
      <Button label={`Share ${label}`} icon={ICONS.export} isBusy={isSharing} onPress={handleShare} />
    </>
  );
  return (
    <Panel title="Export" onClose={onClose} footer={footer}>
      <FileCaption
        fileName={getTargetFileName(project.name, target)}
        detail={
          target === 'png'
            ? 'At twice the screen’s resolution'
            : formatCount(structure.sites.length, structure.lattice ? 'site' : 'atom')
        }
      />
      <View role="radiogroup" aria-label="Format" style={styles.formats}>
        {options.map((option) => (
          <FormatCard
            key={option.target}
            option={option}
            isSelected={option.target === target}
            onSelect={() => setOption(option)}
          />
        ))}
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({ formats: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 } });
