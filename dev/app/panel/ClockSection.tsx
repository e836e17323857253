import {
  addDays,
  type ClockTime,
  getLocalDate,
  getLocalTime,
  type IsoDate,
  toInstant,
} from '@tapak/core/time';
import type { ReactElement } from 'react';
import { fetchClock, runCloseOut, setClock } from '../devServerClient';
import { type RunCommand, usePolledValue } from './hooks';
import { formatPanelTime, PANEL_TIME_ZONE } from './panelTime';

const MORNING_TIME: ClockTime = '07:50';
const PRESET_TIMES: ClockTime[] = [MORNING_TIME, '08:25', '15:00', '16:05'];

export function ClockSection({ runCommand }: { runCommand: RunCommand }): ReactElement | null {
  const clock = usePolledValue(fetchClock);
  if (!clock) return null;

  const { frozen } = clock;
  const now = Date.parse(clock.now);
  const today = getLocalDate(now, PANEL_TIME_ZONE);

  function moveClock(date: IsoDate, time: ClockTime): void {
    const instant = toInstant(date, time, PANEL_TIME_ZONE);
    runCommand(() => setClock({ now: new Date(instant).toISOString(), frozen }));
  }

  return (
    <section>
      <h2>
        Server clock <output>{formatPanelTime(now)}</output>
      </h2>
      <div className="dev-row">
        {PRESET_TIMES.map((time) => (
          <button key={time} onClick={() => moveClock(today, time)}>
            {time}
          </button>
        ))}
        <button onClick={() => moveClock(addDays(today, 1), MORNING_TIME)}>Next morning</button>
      </div>
      <form
        className="dev-row"
        action={(form) => moveClock(String(form.get('date')), String(form.get('time')))}
      >
        <input required type="date" name="date" aria-label="Clock date" defaultValue={today} />
        <input
          required
          type="time"
          name="time"
          aria-label="Clock time"
          defaultValue={getLocalTime(now, PANEL_TIME_ZONE)}
        />
        <button>Set</button>
      </form>
      <div className="dev-row">
        <button
          aria-pressed={frozen}
          onClick={() => runCommand(() => setClock({ now: clock.now, frozen: !frozen }))}
        >
          Frozen
        </button>
        <button onClick={() => runCommand(runCloseOut)}>Run the close-out</button>
      </div>
    </section>
  );
}
