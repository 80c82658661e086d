import { isRunning } from './analysisStatus';
import { listReadEntries } from './unreadEntries';
import { t } from '../i18n';

const STEP_NAMES = ['reading', 'matching', 'scoring', 'alerting'];
const MATCHING_STAGE = 2;
const INPUT_FAILURE_CODES = ['no_ingredients', 'too_many_ingredients'];

export function isCancellable(analysis) {
  return isRunning(analysis) && analysis.stage < MATCHING_STAGE;
}

/** Tells whether the input caused the failure, so that submitting it again would fail again. */
export function isInputFailure(analysis) {
  return INPUT_FAILURE_CODES.includes(analysis.errorCode);
}

/** Returns "Step 2 of 4" for an analysis that has completed `stage` 1. */
export function formatStepNumber(stage) {
  return t('scan.progress.stepNumber', { step: stage + 1, stepCount: STEP_NAMES.length });
}

export function getProgressHeading({ status, stage, inputKind }) {
  if (!STEP_NAMES.includes(status)) {
    return t(`scan.progress.${status}`);
  }
  return {
    overline: formatStepNumber(stage),
    title: t(`scan.progress.headings.${status}`, { subject: getSubject(inputKind) }),
  };
}

/** Returns `{ title, state, caption }` for each step. `state` is done, running or waiting. */
export function listSteps(analysis) {
  return STEP_NAMES.map((name, index) => {
    const state = getStepState(analysis, index);
    return {
      title: t(`scan.progress.steps.${name}`, { subject: getSubject(analysis.inputKind) }),
      state,
      caption:
        state === 'done' ? getStepOutcome(analysis, name) : t(`scan.progress.states.${state}`),
    };
  });
}

function getSubject(inputKind) {
  return t(`scan.progress.subjects.${inputKind}`);
}

function getStepState({ stage, status }, stepIndex) {
  if (stepIndex < stage) {
    return 'done';
  }
  return status === STEP_NAMES[stepIndex] ? 'running' : 'waiting';
}

function getStepOutcome(analysis, stepName) {
  if (stepName === 'reading' && analysis.inputKind === 'photo') {
    return t('scan.progress.photoDeleted');
  }
  if (stepName === 'matching') {
    return t('scan.progress.foundCount', { count: listReadEntries(analysis).length });
  }
  return t('scan.progress.states.done');
}
