import fc from 'fast-check';

import { createTimer } from './TimerFactory';

/** Changes at 02:00, at midnight and by 30 minutes; an odd offset; the date line. */
export const ZONES = [
  'America/New_York',
  'Atlantic/Azores',
  'Australia/Lord_Howe',
  'Asia/Kathmandu',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
];

function createDateArbitrary(min: string, max: string) {
  return fc.date({
    min: new Date(min),
    max: new Date(max),
    noInvalidDate: true,
  });
}

/** Instants in the weeks in which `ZONES` change their clocks. */
export const instantArbitrary = fc.noBias(
  fc.oneof(
    createDateArbitrary('2027-03-07', '2027-04-06'),
    createDateArbitrary('2027-09-26', '2027-11-09'),
  ),
);

/** Half of the times are near midnight, where dates and clocks change. */
export const timeOfDayArbitrary = fc
  .tuple(fc.oneof(fc.nat(3), fc.nat(23)), fc.nat(59))
  .map(parts => parts.map(part => String(part).padStart(2, '0')).join(':'));

export const repeatingTimerArbitrary = fc
  .record({
    timeOfDay: timeOfDayArbitrary,
    clock: fc.constantFrom('local', 'utc'),
    days: fc.subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 1 }),
    leadMinutes: fc.nat(15),
  })
  .map(createTimer);
