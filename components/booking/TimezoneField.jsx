import { useState } from 'react';
import { getCities } from '../../utils/bundledCities.js';
import { formatTimezone, searchTimezones } from '../../utils/timezones.js';
import { AppText } from '../AppText.jsx';
import { PickerField } from '../forms/PickerField.jsx';
import { RadioRow } from '../forms/RadioRow.jsx';
import { SearchField } from '../forms/SearchField.jsx';

function TimezoneSearch({ value, onSelect }) {
  const [query, setQuery] = useState('');
  const cities = searchTimezones(getCities(), query);
  return (
    <>
      <SearchField autoFocus label="City or timezone" value={query} onChange={setQuery} />
      {cities.length === 0 && (
        <AppText tone="muted">
          {query.trim()
            ? 'Nothing matches. Try the nearest large city.'
            : 'Type any city in the arena’s timezone.'}
        </AppText>
      )}
      {cities.map(({ timezone, name, region }) => (
        <RadioRow
          key={timezone}
          title={formatTimezone(timezone)}
          subtitle={`${name}, ${region}`}
          isSelected={timezone === value}
          onPress={() => onSelect(timezone)}
        />
      ))}
    </>
  );
}

/** `value` is an IANA timezone name. */
export function TimezoneField({ value, onChange, ...fieldProps }) {
  return (
    <PickerField
      icon="globe-outline"
      placeholder="Pick a timezone"
      valueLabel={value && formatTimezone(value)}
      {...fieldProps}
    >
      {(closeSheet) => (
        <TimezoneSearch
          value={value}
          onSelect={(timezone) => {
            onChange(timezone);
            closeSheet();
          }}
        />
      )}
    </PickerField>
  );
}
