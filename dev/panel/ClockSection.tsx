import { parseDateTime } from '@internationalized/date';
import type { ReactElement } from 'react';

import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/utils/local-date';

import { Checkbox, Section, type PanelProps } from './controls';

const STEPS_MS = {
  '+1 min': MINUTE_MS,
  '+6 min': 6 * MINUTE_MS,
  '+1 h': HOUR_MS,
  '+1 day': DAY_MS,
  '+7 days': 7 * DAY_MS,
};
const TIME_ZONES = ['Asia/Jakarta', 'Asia/Makassar', 'Asia/Jayapura', 'Asia/Riyadh', 'Europe/London'];

export function ClockSection({ phone: { clock } }: PanelProps): ReactElement {
  const timeZone = clock.getTimeZone();
  return (
    <Section title="Time">
      <p>{new Date(clock.getNowMs()).toLocaleString('en-GB', { timeZone, dateStyle: 'full', timeStyle: 'medium' })}</p>
      {Object.entries(STEPS_MS).map(([label, durationMs]) => (
        <button key={label} onClick={() => clock.advance(durationMs)}>
          {label}
        </button>
      ))}
      <label>
        Set the wall clock{' '}
        <input
          type="datetime-local"
          onChange={({ target }) =>
            target.value && clock.setWallClock(parseDateTime(target.value).toDate(timeZone).getTime())
          }
        />
      </label>
      <select aria-label="Time zone" value={timeZone} onChange={(event) => clock.setTimeZone(event.target.value)}>
        {[...new Set([timeZone, ...TIME_ZONES])].map((name) => (
          <option key={name}>{name}</option>
        ))}
      </select>
      <Checkbox label="24-hour format" isChecked={clock.uses24HourFormat()} onChange={clock.set24HourFormat} />
    </Section>
  );
}
