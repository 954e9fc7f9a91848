import { INITIAL_HISTORY, reduceHistory } from './history';

const createEdit = (label, revision = 0) => ({ type: 'edit', snapshot: { label }, revision });
const UNDO = { type: 'undo' };
const replayActions = (actions) => actions.reduce(reduceHistory, INITIAL_HISTORY);

test.each([
  ['undo restores the previous drawing', [createEdit('CC'), createEdit('CCC'), UNDO], 'CC'],
  ['redo restores the undone drawing', [createEdit('CC'), UNDO, { type: 'redo' }], 'CC'],
  ['an edit clears the redo stack', [createEdit('CC'), UNDO, createEdit('O', 1), { type: 'redo' }], 'O'],
  ['clearing can be undone', [createEdit('CC'), { type: 'clear' }, UNDO], 'CC'],
  ['an edit made before an undo arrived is dropped', [createEdit('CC'), UNDO, createEdit('CCC')], undefined],
])('%s', (_, actions, expectedLabel) => {
  expect(replayActions(actions).present.label).toBe(expectedLabel);
});

test('keeps 200 steps', () => {
  expect(replayActions(new Array(250).fill(createEdit('C'))).past).toHaveLength(200);
});
