import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Project } from '../../src/data/projects/types';
import { useProjectActions, useProjectList } from '../../src/hooks/useProject';
import { convertToSubscripts } from '../../src/utils/structure/composition';
import { Chip } from '../common/Chip';
import { ICONS } from '../common/icons';
import { OptionDialog } from '../common/OptionDialog';
import { showErrorToast } from '../common/toast';

/** Opens the project that the user chooses. */
export function ProjectPickerDialog({
  selectedId,
  onClose,
}: {
  selectedId?: string;
  onClose: () => void;
}): ReactElement {
  const { openProject } = useProjectActions();
  const options = (useProjectList() ?? []).map(({ id, name, kind, formula }) => ({
    value: id,
    label: name,
    description: convertToSubscripts(formula),
    icon: ICONS[kind],
  }));
  return (
    <OptionDialog
      title="Project"
      options={options}
      selectedValue={selectedId}
      onSelect={(id) => void openProject(id).catch(showErrorToast)}
      onClose={onClose}
    />
  );
}

export function ProjectChip({ project }: { project: Project }): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Chip
        label={project.name}
        accessibilityLabel={`Project: ${project.name}`}
        trailingIcon={ICONS.chevronDown}
        onPress={() => setIsOpen(true)}
        style={styles.chip}
      />
      {isOpen && <ProjectPickerDialog selectedId={project.id} onClose={() => setIsOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({ chip: { flexShrink: 1, maxWidth: 280 } });
