import { useState, type ReactElement } from 'react';
import type { TimePickerProps } from '@/platform/date-time-picker';
import { PickerDialog } from './PickerDialog';

const HOURS = Array.from({ length: 24 }, (_, hour) => String(hour).padStart(2, '0'));
const MINUTES = Array.from({ length: 12 }, (_, stepIndex) => String(stepIndex * 5).padStart(2, '0'));

function formatTwelveHour(hour: string): string {
  return `${Number(hour) % 12 || 12}${Number(hour) < 12 ? 'am' : 'pm'}`;
}

export function TimePicker({ label, value, is24Hour, onConfirm, onCancel }: TimePickerProps): ReactElement {
  const [selectedTime, setSelectedTime] = useState(value);
  const isValid = /^([01]\d|2[0-3]):[0-5]\d$/.test(selectedTime);
  const [selectedHour, selectedMinute] = (isValid ? selectedTime : value).split(':');

  return (
    <PickerDialog label={label} isValid={isValid} onConfirm={() => onConfirm(selectedTime)} onCancel={onCancel}>
      <input
        placeholder="HH:MM"
        aria-label="Selected time"
        value={selectedTime}
        onChange={(event) => setSelectedTime(event.target.value)}
      />
      <fieldset className="picker-grid">
        <legend>Hour</legend>
        {HOURS.map((hour) => (
          <button
            key={hour}
            aria-pressed={hour === selectedHour}
            onClick={() => setSelectedTime(`${hour}:${selectedMinute}`)}
          >
            {is24Hour ? hour : formatTwelveHour(hour)}
          </button>
        ))}
      </fieldset>
      <fieldset className="picker-grid">
        <legend>Minutes</legend>
        {MINUTES.map((minute) => (
          <button
            key={minute}
            aria-pressed={minute === selectedMinute}
            onClick={() => setSelectedTime(`${selectedHour}:${minute}`)}
          >
            :{minute}
          </button>
        ))}
      </fieldset>
    </PickerDialog>
  );
}
