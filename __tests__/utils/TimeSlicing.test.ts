import { runInSlices } from '@utils/TimeSlicing';

test('other callbacks run while a long task is in progress', async () => {
  const log = [];
  function* runLongTask() {
    for (let stepIndex = 0; stepIndex < 3; stepIndex++) {
      jest.setSystemTime(Date.now() + 10);
      log.push('step');
      yield;
    }
  }
  setTimeout(() => log.push('other'), 0);

  await runInSlices(runLongTask());

  expect(log).toEqual(['step', 'other', 'step', 'step']);
});
