import { useDeferredValue, useMemo } from 'react';
import { getCities } from '../../utils/bundledCities.js';
import { searchCities } from '../../utils/cities.js';
import { EmptyState } from '../EmptyState.jsx';
import { ListRow } from '../ListRow.jsx';

export function CityResults({ searchText, onSelect }) {
  const deferredText = useDeferredValue(searchText);
  const cities = useMemo(() => searchCities(getCities(), deferredText), [deferredText]);
  if (cities.length === 0) {
    return (
      <EmptyState
        icon="search-outline"
        title="No city found"
        message="Check the spelling, or try the nearest larger city."
      />
    );
  }
  return cities.map((city) => (
    <ListRow
      key={city.id}
      icon="business"
      title={city.name}
      subtitle={city.region}
      onPress={() => onSelect(city)}
    />
  ));
}
