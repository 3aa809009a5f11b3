import { useState, type ReactElement } from 'react';
import { addDays, getWeekdayIndex, isInRange, listDates, type CalendarDate, type DateRange } from '@/domain/dates';
import type { DatePickerProps } from '@/platform/date-time-picker';
import { PickerDialog } from './PickerDialog';

const WEEKDAY_NAMES = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];

function isCalendarDate(text: string): boolean {
  return new Date(text).toJSON()?.slice(0, 10) === text;
}

function getMonthRange(date: CalendarDate): DateRange {
  const getFirstDate = (dateInMonth: CalendarDate) => `${dateInMonth.slice(0, 8)}01`;
  const firstDate = getFirstDate(date);
  return { firstDate, lastDate: addDays(getFirstDate(addDays(firstDate, 31)), -1) };
}

function formatDate(date: CalendarDate, options: Intl.DateTimeFormatOptions): string {
  return new Date(date).toLocaleDateString('en-GB', { ...options, timeZone: 'UTC' });
}

export function DatePicker({
  label,
  value,
  minimumDate = '1900-01-01',
  maximumDate = '2999-12-31',
  onConfirm,
  onCancel,
}: DatePickerProps): ReactElement {
  const [selectedDate, setSelectedDate] = useState(value);
  const [month, setMonth] = useState(() => getMonthRange(value));
  const isAllowed = (text: string) =>
    isCalendarDate(text) && isInRange(text, { firstDate: minimumDate, lastDate: maximumDate });

  function selectDate(date: CalendarDate): void {
    setSelectedDate(date);
    if (isAllowed(date)) setMonth(getMonthRange(date));
  }

  return (
    <PickerDialog
      label={label}
      isValid={isAllowed(selectedDate)}
      onConfirm={() => onConfirm(selectedDate)}
      onCancel={onCancel}
    >
      <input
        aria-label="Selected date"
        placeholder="YYYY-MM-DD"
        value={selectedDate}
        onChange={(event) => selectDate(event.target.value)}
      />
      <div className="picker-bar">
        <span aria-live="polite">{formatDate(month.firstDate, { month: 'long', year: 'numeric' })}</span>
        <button aria-label="Previous month" onClick={() => setMonth(getMonthRange(addDays(month.firstDate, -1)))}>
          ←
        </button>
        <button aria-label="Next month" onClick={() => setMonth(getMonthRange(addDays(month.lastDate, 1)))}>
          →
        </button>
      </div>
      <div className="picker-grid picker-days">
        {WEEKDAY_NAMES.map((name) => (
          <span key={name}>{name}</span>
        ))}
        {listDates(month).map((date, dayIndex) => (
          <button
            key={date}
            aria-label={formatDate(date, { dateStyle: 'full' })}
            aria-pressed={date === selectedDate}
            disabled={!isAllowed(date)}
            style={{ gridColumn: getWeekdayIndex(date) + 1 }}
            onClick={() => selectDate(date)}
          >
            {dayIndex + 1}
          </button>
        ))}
      </div>
    </PickerDialog>
  );
}
