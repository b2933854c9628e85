import { Calendar } from 'react-native-calendars';
import { FONT_FAMILIES } from '../../constants/fonts.js';
import { palette } from '../../constants/palette.js';
import { formatDateWithYear } from '../../functions/domain/timeLabels.js';
import { PickerField } from './PickerField.jsx';

const CALENDAR_THEME = {
  arrowColor: palette.green[700],
  todayTextColor: palette.green[700],
  selectedDayBackgroundColor: palette.green[700],
  dayTextColor: palette.gray[900],
  monthTextColor: palette.gray[900],
  textSectionTitleColor: palette.gray[500],
  textDayFontFamily: FONT_FAMILIES.regular,
  textDayHeaderFontFamily: FONT_FAMILIES.semibold,
  textMonthFontFamily: FONT_FAMILIES.bold,
};

/** `value`, `minDate` and `maxDate` are 'YYYY-MM-DD'. */
export function DateField({ value, onChange, minDate, maxDate, ...fieldProps }) {
  return (
    <PickerField
      icon="calendar-outline"
      placeholder="Pick a date"
      valueLabel={value && formatDateWithYear(value)}
      {...fieldProps}
    >
      {(closeSheet) => (
        <Calendar
          testID="calendar"
          firstDay={1}
          showSixWeeks
          initialDate={value || minDate}
          minDate={minDate}
          maxDate={maxDate}
          markedDates={value ? { [value]: { selected: true } } : {}}
          theme={CALENDAR_THEME}
          onDayPress={({ dateString }) => {
            onChange(dateString);
            closeSheet();
          }}
        />
      )}
    </PickerField>
  );
}
