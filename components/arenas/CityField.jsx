import { useState } from 'react';
import { AppText } from '../AppText.jsx';
import { PickerField } from '../forms/PickerField.jsx';
import { SearchField } from '../forms/SearchField.jsx';
import { CityResults } from './CityResults.jsx';

function CitySearch({ onSelect }) {
  const [searchText, setSearchText] = useState('');
  return (
    <>
      <SearchField autoFocus label="Search for a city" value={searchText} onChange={setSearchText} />
      {searchText.trim() === '' ? (
        <AppText tone="muted">In a small town? Pick the nearest city, then move the pin.</AppText>
      ) : (
        <CityResults searchText={searchText} onSelect={onSelect} />
      )}
    </>
  );
}

/** Shows the city name `value`, and calls `onSelect` with an entry of the bundled city list. */
export function CityField({ value, error, onSelect }) {
  return (
    <PickerField label="City" icon="search" placeholder="Pick a city" valueLabel={value} error={error}>
      {(closeSheet) => (
        <CitySearch
          onSelect={(city) => {
            onSelect(city);
            closeSheet();
          }}
        />
      )}
    </PickerField>
  );
}
