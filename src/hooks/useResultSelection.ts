import { useState } from 'react';

/** Holds what the user selected in `result`. Another result starts with nothing selected. */
export function useResultSelection<Selection>(
  result: object | null,
): [Selection | null, (selection: Selection | null) => void] {
  const [state, setState] = useState<{ result: object | null; selection: Selection | null }>({
    result,
    selection: null,
  });
  return [state.result === result ? state.selection : null, (selection) => setState({ result, selection })];
}
