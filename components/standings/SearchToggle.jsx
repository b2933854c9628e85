import { IconButton } from '../IconButton.jsx';

/** The header button that opens and closes a player search. `searchText` is null while it is closed. */
export function SearchToggle({ searchText, onChange }) {
  const isOpen = searchText !== null;
  return (
    <IconButton
      isOnHeader
      icon={isOpen ? 'close' : 'search'}
      label={isOpen ? 'Close search' : 'Find a player'}
      onPress={() => onChange(isOpen ? null : '')}
    />
  );
}
