import { toSearchKey } from '../functions/domain/text.js';

/** Returns a function that selects the `players` whose `displayName` contains every word of its `text`. */
export function createPlayerSearch(players) {
  let nameKeys = null;
  return (text) => {
    const searchKey = toSearchKey(text);
    if (searchKey === '') return players;
    nameKeys ??= players.map(({ displayName }) => toSearchKey(displayName));
    const words = searchKey.split(' ');
    return players.filter((player, index) => words.every((word) => nameKeys[index].includes(word)));
  };
}
