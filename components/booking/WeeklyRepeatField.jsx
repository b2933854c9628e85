import { MAX_SERIES_DAYS } from '../../functions/domain/blocks.js';
import { addDays } from '../../functions/domain/time.js';
import { formatWeekday } from '../../functions/domain/timeLabels.js';
import { DateField } from '../forms/DateField.jsx';
import { SwitchRow } from '../forms/SwitchRow.jsx';

const DEFAULT_SERIES_DAYS = 8 * 7;

/** `value` is the last date of a weekly series that starts on `firstDate`, or null for no series. */
export function WeeklyRepeatField({ firstDate, error, value, onChange }) {
  return (
    <>
      <SwitchRow
        label={`Repeat every ${formatWeekday(firstDate)}`}
        value={value !== null}
        onChange={(isWeekly) => onChange(isWeekly ? addDays(firstDate, DEFAULT_SERIES_DAYS) : null)}
      />
      {value !== null && (
        <DateField
          label="Until"
          minDate={firstDate}
          maxDate={addDays(firstDate, MAX_SERIES_DAYS)}
          error={error}
          value={value}
          onChange={onChange}
        />
      )}
    </>
  );
}
