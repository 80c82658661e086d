import { createTaskQueue } from '../../utils/taskQueue';

test('starts a task only after the previous one has finished', async () => {
  const queue = createTaskQueue();
  const events = [];

  queue.enqueueTask(async () => {
    await new Promise(setImmediate);
    events.push('first finished');
  });
  await queue.enqueueTask(async () => events.push('second started'));

  expect(events).toEqual(['first finished', 'second started']);
});

test('runs the next task after one fails', async () => {
  const queue = createTaskQueue();

  const results = await Promise.allSettled([
    queue.enqueueTask(() => Promise.reject(new Error('task failed'))),
    queue.enqueueTask(async () => 'result'),
  ]);

  expect(results).toMatchObject([{ status: 'rejected' }, { value: 'result' }]);
});

test('has no pending tasks after a task fails', async () => {
  const queue = createTaskQueue();

  await Promise.allSettled([queue.enqueueTask(() => Promise.reject(new Error('task failed')))]);

  expect(queue.hasPendingTasks()).toBe(false);
});
