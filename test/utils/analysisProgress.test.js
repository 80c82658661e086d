import { listSteps } from '../../utils/analysisProgress';

test.each([
  ['queued', 0, ['waiting', 'waiting', 'waiting', 'waiting']],
  ['reading', 0, ['running', 'waiting', 'waiting', 'waiting']],
  ['matching', 1, ['done', 'running', 'waiting', 'waiting']],
  ['scoring', 2, ['done', 'done', 'running', 'waiting']],
  ['alerting', 3, ['done', 'done', 'done', 'running']],
  ['done', 4, ['done', 'done', 'done', 'done']],
])('derives the step states from status %s at stage %i', (status, stage, expectedStates) => {
  const steps = listSteps({ status, stage, inputKind: 'photo', ingredients: [] });

  expect(steps.map(({ state }) => state)).toEqual(expectedStates);
});

test('mentions no label or photo for typed input', () => {
  const [readingStep] = listSteps({ status: 'matching', stage: 1, inputKind: 'text' });

  expect(readingStep).toEqual({ title: 'Reading list', state: 'done', caption: 'Done' });
});
