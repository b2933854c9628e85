import { secureStore } from '../../device/secureStore.js';

const { values: nativeValues, setItemAsync } = jest.requireMock('expo-secure-store');

const FIREBASE_KEY = 'firebase:authUser:apiKey:[DEFAULT]';
const LARGE_VALUE = 'é🎾token'.repeat(700);

beforeEach(() => nativeValues.clear());

test('stores a value over 2,048 bytes under the key that Firebase uses', async () => {
  await secureStore.setItem(FIREBASE_KEY, LARGE_VALUE);
  expect(await secureStore.getItem(FIREBASE_KEY)).toBe(LARGE_VALUE);
});

test('returns null for a missing key', async () => {
  expect(await secureStore.getItem(FIREBASE_KEY)).toBeNull();
});

test('leaves no chunk after an overwrite and a removal', async () => {
  await secureStore.setItem(FIREBASE_KEY, LARGE_VALUE);
  await secureStore.setItem(FIREBASE_KEY, 'short');
  await secureStore.removeItem(FIREBASE_KEY);
  expect(nativeValues.size).toBe(0);
});

test('keeps the previous value when a write fails part-way', async () => {
  await secureStore.setItem(FIREBASE_KEY, LARGE_VALUE);
  setItemAsync.mockRejectedValueOnce(new Error('Keychain write failed'));
  await expect(secureStore.setItem(FIREBASE_KEY, 'x'.repeat(3000))).rejects.toThrow('Keychain write failed');
  expect(await secureStore.getItem(FIREBASE_KEY)).toBe(LARGE_VALUE);
});
