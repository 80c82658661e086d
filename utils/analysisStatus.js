export function isRunning(analysis) {
  return analysis.finishedAt === null;
}

export function isAborted(analysis) {
  return analysis.status === 'failed' || analysis.status === 'cancelled';
}
