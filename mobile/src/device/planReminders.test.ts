import { MINUTE_MS } from '@tapak/core/time';
import { planReminders } from './planReminders';

const NOW = Date.parse('2027-02-01T05:00:00+07:00');

/** Takes and returns minutes from `NOW`. */
function planTriggers(dueMinutes, { allowsEarlyDelivery = true, isTimingExact = true } = {}) {
  const reminders = dueMinutes.map((minute) => ({
    at: NOW + minute * MINUTE_MS,
    allowsEarlyDelivery,
  }));
  const planned = planReminders(reminders, { now: NOW, isTimingExact });
  return planned.map(({ at }) => (at - NOW) / MINUTE_MS);
}

describe('planReminders', () => {
  it('keeps the time of an exact reminder', () => {
    expect(planTriggers([165])).toEqual([165]);
  });

  it('drops a reminder in the past', () => {
    expect(planTriggers([-1, 165])).toEqual([165]);
  });

  it('keeps the 64 earliest reminders', () => {
    const dueMinutes = Array.from({ length: 70 }, (_, index) => index + 1);
    expect(planTriggers([...dueMinutes].reverse())).toEqual(dueMinutes.slice(0, 64));
  });
});

describe('planReminders with inexact timing', () => {
  it('advances a reminder by the longest delay', () => {
    expect(planTriggers([165], { isTimingExact: false })).toEqual([105]);
  });

  it('keeps a near reminder in the future', () => {
    expect(planTriggers([40], { isTimingExact: false })).toEqual([20]);
  });

  it('does not advance a reminder that must not be early', () => {
    expect(planTriggers([660], { isTimingExact: false, allowsEarlyDelivery: false })).toEqual([
      660,
    ]);
  });
});
