import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';

// Some iOS versions reject a value over 2,048 bytes. A code point takes at most 4.
const CHUNK_PATTERN = /[^]{1,500}/gu;

// SecureStore accepts only letters, digits, '.', '-' and '_' in a key. Firebase's key has ':' and '['.
const toManifestKey = (key) => key.replace(/[^\w.-]/g, '_');

const readChunkKeys = async (key) => JSON.parse(await getItemAsync(toManifestKey(key))) ?? [];

const deleteChunks = (chunkKeys) => Promise.all(chunkKeys.map((chunkKey) => deleteItemAsync(chunkKey)));

async function getItem(key) {
  const chunks = await Promise.all((await readChunkKeys(key)).map((chunkKey) => getItemAsync(chunkKey)));
  return chunks.length > 0 ? chunks.join('') : null;
}

// Writes alternate between two sets of chunk keys, and the manifest is written last,
// so an interrupted write leaves the previous value readable.
async function setItem(key, value) {
  const manifestKey = toManifestKey(key);
  const previousChunkKeys = await readChunkKeys(key);
  const generation = previousChunkKeys[0] === `${manifestKey}.a0` ? 'b' : 'a';
  const chunks = value.match(CHUNK_PATTERN) ?? [''];
  const chunkKeys = chunks.map((_, index) => `${manifestKey}.${generation}${index}`);
  await Promise.all(chunks.map((chunk, index) => setItemAsync(chunkKeys[index], chunk)));
  await setItemAsync(manifestKey, JSON.stringify(chunkKeys));
  await deleteChunks(previousChunkKeys);
}

async function removeItem(key) {
  const chunkKeys = await readChunkKeys(key);
  await deleteItemAsync(toManifestKey(key));
  await deleteChunks(chunkKeys);
}

/** The Keychain or Keystore, behind AsyncStorage's interface. */
export const secureStore = { getItem, setItem, removeItem };
