import { FormField } from '../forms/FormField.jsx';
import { TimeRangeFields } from './TimeRangeFields.jsx';
import { TimezoneField } from './TimezoneField.jsx';

const OPEN_FIELD = { name: 'openTime', label: 'Opens', placeholder: 'e.g. 07:00' };
const CLOSE_FIELD = { name: 'closeTime', label: 'Closes', placeholder: 'e.g. 22:00' };

/** The fields of `hoursSchema`. */
export function HoursFields({ control }) {
  return (
    <>
      <TimeRangeFields control={control} startField={OPEN_FIELD} endField={CLOSE_FIELD} />
      <FormField
        control={control}
        name="timezone"
        component={TimezoneField}
        label="Timezone"
        hint="Players see every time in this timezone, wherever they are."
      />
    </>
  );
}
