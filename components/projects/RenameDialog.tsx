import { useState, type ReactElement } from 'react';

import { findNameError } from '../../src/data/projects/project';
import { Button } from '../common/Button';
import { Dialog } from '../common/Dialog';
import { TextField } from '../common/TextField';

interface RenameDialogProps {
  readonly initialName: string;
  readonly onRename: (name: string) => void;
  readonly onClose: () => void;
}

export function RenameDialog({ initialName, onRename, onClose }: RenameDialogProps): ReactElement {
  const [name, setName] = useState(initialName);
  const error = findNameError(name);
  function submitName(): void {
    if (error) return;
    onClose();
    onRename(name);
  }
  return (
    <Dialog
      title="Rename project"
      onClose={onClose}
      footer={<Button label="Save" onPress={submitName} isDisabled={error !== null} />}
    >
      <TextField
        label="Name"
        value={name}
        onChange={setName}
        error={error}
        onSubmitEditing={submitName}
        autoFocus
        selectTextOnFocus
      />
    </Dialog>
  );
}
