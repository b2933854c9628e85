import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';
import { CityResults } from '../../components/arenas/CityResults.jsx';
import { NearbyArenaList } from '../../components/arenas/NearbyArenaList.jsx';
import { Button } from '../../components/Button.jsx';
import { ButtonRow } from '../../components/ButtonRow.jsx';
import { EmptyState } from '../../components/EmptyState.jsx';
import { SearchField } from '../../components/forms/SearchField.jsx';
import { IconButton } from '../../components/IconButton.jsx';
import { Page } from '../../components/Page.jsx';
import { Section } from '../../components/Section.jsx';
import { SettingsButton } from '../../components/SettingsButton.jsx';
import { Skeleton } from '../../components/Skeleton.jsx';
import { useNearbyArenas } from '../../hooks/arenas/useArenas.js';
import { useDeviceLocation } from '../../hooks/arenas/useDeviceLocation.js';
import { LOCATION_FAILURE_MESSAGES } from '../../utils/arenaLabels.js';
import { getCities } from '../../utils/bundledCities.js';
import { searchCities } from '../../utils/cities.js';
import { MembershipEndNotice, PendingRequestRow } from './MembershipStatus.jsx';

function LocationStatus({ failure, onRetry }) {
  if (!failure) {
    return (
      <Section title="Finding your location">
        <Skeleton />
      </Section>
    );
  }
  return (
    <>
      <EmptyState
        icon="search-outline"
        title="Search by city"
        message={`Type your city above to see its arenas. ${LOCATION_FAILURE_MESSAGES[failure]}`}
      />
      <Button variant="text" icon="locate" label="Use my location" onPress={onRetry} />
    </>
  );
}

export function ArenaFinderScreen({ navigation }) {
  const { point, failure, requestLocation } = useDeviceLocation();
  const [searchText, setSearchText] = useState('');
  const [city, setCity] = useState(null);
  const origin = city ?? point;
  const arenasQuery = useNearbyArenas(origin);
  const isSearching = searchText.trim() !== '';
  const isListVisible = Boolean(origin) && !isSearching;

  useEffect(() => {
    requestLocation();
  }, [requestLocation]);

  function selectCity(selectedCity) {
    Keyboard.dismiss();
    setCity(selectedCity);
    setSearchText('');
  }

  function selectFirstCity() {
    const [firstCity] = searchCities(getCities(), searchText);
    if (firstCity) selectCity(firstCity);
  }

  function clearCity() {
    setCity(null);
    requestLocation();
  }

  const membershipStatus = (
    <>
      <MembershipEndNotice />
      <PendingRequestRow />
    </>
  );

  return (
    <Page
      eyebrow="Where to play"
      title="Find an"
      accent="arena"
      isScrollable={!isListVisible}
      queries={isListVisible ? [arenasQuery] : []}
      headerAction={<SettingsButton />}
      headerContent={
        <SearchField
          label="Search by city"
          value={searchText}
          onChange={setSearchText}
          onSubmitEditing={selectFirstCity}
        />
      }
      footer={
        !isSearching && (
          <ButtonRow>
            <Button
              variant="secondary"
              label="Tennis guide"
              onPress={() => navigation.popTo('Tabs', { screen: 'Guide' })}
            />
            <Button
              variant="secondary"
              label="Create arena"
              onPress={() => navigation.navigate('CreateArena')}
            />
          </ButtonRow>
        )
      }
    >
      {isSearching && <CityResults searchText={searchText} onSelect={selectCity} />}
      {!isSearching && !origin && (
        <>
          {membershipStatus}
          <LocationStatus failure={failure} onRetry={requestLocation} />
        </>
      )}
      {isListVisible && (
        <NearbyArenaList
          query={arenasQuery}
          userPoint={city ? undefined : point}
          onSelectArena={(arenaId) => navigation.navigate('ArenaDetail', { arenaId })}
          header={
            <>
              {membershipStatus}
              <Section
                title={city ? `Near ${city.name}` : 'Near you'}
                action={city && <IconButton icon="locate" label="Use my location" onPress={clearCity} />}
              />
            </>
          }
        />
      )}
    </Page>
  );
}
