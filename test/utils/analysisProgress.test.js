import { listSteps } from '../../utils/analysisProgress';
import { UNREAD_ENTRY } from '../fake-server/resultScenarios';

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

test('does not count unread entries as found', () => {
  const ingredients = [{ matched: true, rawText: 'Aqua' }, UNREAD_ENTRY];

  const [, matchingStep] = listSteps({
    status: 'scoring',
    stage: 2,
    inputKind: 'photo',
    ingredients,
  });

  expect(matchingStep.caption).toBe('1 found');
});
