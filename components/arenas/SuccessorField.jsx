import { useMemo, useState } from 'react';
import { createPlayerSearch } from '../../utils/playerSearch.js';
import { AppText } from '../AppText.jsx';
import { PickerField } from '../forms/PickerField.jsx';
import { RadioRow } from '../forms/RadioRow.jsx';
import { SearchField } from '../forms/SearchField.jsx';

const MAX_ROW_COUNT = 20;

function SuccessorSearch({ candidates, value, onSelect }) {
  const [searchText, setSearchText] = useState('');
  const searchPlayers = useMemo(() => createPlayerSearch(candidates), [candidates]);
  const matches = searchPlayers(searchText);
  return (
    <>
      <SearchField label="Find a member" value={searchText} onChange={setSearchText} />
      {matches.slice(0, MAX_ROW_COUNT).map(({ userId, displayName }) => (
        <RadioRow
          key={userId}
          title={displayName}
          isSelected={userId === value}
          onPress={() => onSelect(userId)}
        />
      ))}
      {matches.length === 0 && <AppText tone="muted">No member has that name.</AppText>}
      {matches.length > MAX_ROW_COUNT && (
        <AppText tone="muted">Type a name to find the other {matches.length - MAX_ROW_COUNT}.</AppText>
      )}
    </>
  );
}

/** Selects the user id of one of `candidates`, which are standings entries. */
export function SuccessorField({ candidates, value, onChange }) {
  return (
    <PickerField
      label="New organizer"
      hint="You’re the only organizer, so someone has to take over."
      placeholder="Pick a member"
      valueLabel={candidates.find(({ userId }) => userId === value)?.displayName}
    >
      {(closeSheet) => (
        <SuccessorSearch
          candidates={candidates}
          value={value}
          onSelect={(userId) => {
            onChange(userId);
            closeSheet();
          }}
        />
      )}
    </PickerField>
  );
}
