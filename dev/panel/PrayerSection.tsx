import { isEqual } from 'es-toolkit';
import type { ReactElement } from 'react';

import { FAKE_POSITIONS } from '@/dev/fakes/location';
import { EARTH_FIELD_MICROTESLA } from '@/dev/fakes/sensors';

import { Checkbox, type PanelProps, Section } from './controls';

function PositionControls({ phone: { location, sensors } }: PanelProps): ReactElement {
  const { hasCompass, magneticHeading, fieldMicrotesla = EARTH_FIELD_MICROTESLA } = sensors.getState();
  return (
    <Section title="Position and compass">
      {Object.entries(FAKE_POSITIONS).map(([name, position]) => (
        <Checkbox
          key={name}
          label={name}
          isChecked={isEqual(position, location.position.getValue())}
          onChange={() => location.position.setValue(position)}
        />
      ))}
      <label>
        Heading{' '}
        <input
          type="range"
          min={0}
          max={359}
          value={magneticHeading}
          onChange={(event) => sensors.updateState({ magneticHeading: Number(event.target.value) })}
        />{' '}
        {magneticHeading}°
      </label>
      <Checkbox
        label="Beside a magnet"
        isChecked={fieldMicrotesla > EARTH_FIELD_MICROTESLA}
        onChange={(isChecked) => sensors.updateState({ fieldMicrotesla: EARTH_FIELD_MICROTESLA * (isChecked ? 3 : 1) })}
      />
      <Checkbox
        label="Has a compass (after a reload)"
        isChecked={hasCompass}
        onChange={(isChecked) => sensors.updateState({ hasCompass: isChecked })}
      />
    </Section>
  );
}

function NotificationControls({ phone: { notifications, clock } }: PanelProps): ReactElement {
  const nextAlarm = notifications.listAlarms().find((alarm) => !alarm.repeatsDaily);
  return (
    <Section title={`Notifications (${notifications.listAlarms().length} alarms)`}>
      {nextAlarm && (
        <button onClick={() => clock.advance(Math.max(0, nextAlarm.atMs - clock.getNowMs()))}>
          Skip to “{nextAlarm.notification.title}”
        </button>
      )}
      {notifications.listDisplayed().map(({ id, channel, title, body, actions = [] }) => (
        <p key={id}>
          <b>{title}</b> {body} ({channel}){' '}
          {actions.map((action) => (
            <button key={action.id} onClick={() => notifications.pressAction(id, action.id)}>
              {action.title}
            </button>
          ))}
          <button onClick={() => notifications.swipeAway(id)}>Swipe away</button>
        </p>
      ))}
    </Section>
  );
}

export function PrayerSection({ phone }: PanelProps): ReactElement {
  return (
    <>
      <PositionControls phone={phone} />
      <NotificationControls phone={phone} />
    </>
  );
}
