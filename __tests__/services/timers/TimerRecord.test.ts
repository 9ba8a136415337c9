import { parseTimer } from '@services/timers/TimerRecord';

import storedRecord from '../../../test/fixtures/storage-v1/timer.json';

// The fixture never changes: phones hold records like it.
test('opens a record stored by version 1.0', () => {
  expect(parseTimer(JSON.stringify(storedRecord))).toMatchObject(storedRecord);
});

test.each([
  { timeOfDay: '24:00' },
  { days: [] },
  { days: [7] },
  { onceDate: '2027-02-30' },
  { leadMinutes: 16 },
  { maxMinutes: 4 },
])('treats a record with %j as damaged', changes => {
  expect(
    parseTimer(JSON.stringify({ ...storedRecord, ...changes })),
  ).toBeNull();
});
