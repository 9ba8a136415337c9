import { addMinutes, subMinutes } from 'date-fns';

/** Every zone in use is a multiple of this from UTC. */
const ZONE_STEP_MINUTES = 15;
/** From UTC-12 to UTC+14. */
const MAX_ZONE_SHIFT_MINUTES = 26 * 60;

const FORMAT_OPTIONS = {
  day: 'numeric',
  hour: 'numeric',
  minute: 'numeric',
} as const;

/**
 * How far the phone's zone is ahead of the zone that `Date` uses. Hermes caches
 * that zone for the life of the process, whereas `Intl` asks the system.
 */
let zoneShiftMinutes = 0;

/** Compares formatted times, as their syntax depends on the system's settings. */
function measureZoneShift(now: Date): number {
  const phoneTime = new Intl.DateTimeFormat('en', FORMAT_OPTIONS).format(now);
  const utcFormat = new Intl.DateTimeFormat('en', {
    ...FORMAT_OPTIONS,
    timeZone: 'UTC',
  });
  const cachedZoneTime = subMinutes(now, now.getTimezoneOffset());
  for (
    let distance = 0;
    distance <= MAX_ZONE_SHIFT_MINUTES;
    distance += ZONE_STEP_MINUTES
  ) {
    for (const shift of [distance, -distance]) {
      if (utcFormat.format(addMinutes(cachedZoneTime, shift)) === phoneTime) {
        return shift;
      }
    }
  }
  return 0;
}

export function refreshTimeZone(): void {
  zoneShiftMinutes = measureZoneShift(new Date());
}

/** Returns a date whose local fields are what the phone's clock shows at `instant`. */
export function convertToPhoneTime(instant: Date): Date {
  return addMinutes(instant, zoneShiftMinutes);
}

/** The inverse of `convertToPhoneTime`. */
export function convertToInstant(phoneTime: Date): Date {
  return subMinutes(phoneTime, zoneShiftMinutes);
}
