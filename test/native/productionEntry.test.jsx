import { render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import '../../index.js';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('expo-constants', () => ({ __esModule: true, default: { expoConfig: { extra: {} } } }));
jest.useFakeTimers();

const [[Root]] = registerRootComponent.mock.calls;

// The entry keeps its services once they are built, so the tests of invalid settings come first.
describe('with invalid settings', () => {
  beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => {}));
  afterEach(() => console.error.mockRestore());

  test('names each missing setting', async () => {
    Constants.expoConfig.extra = { FIREBASE_API_KEY: 'key' };
    render(<Root />);
    expect(
      await screen.findByText(/Missing settings: FIREBASE_PROJECT_ID, FIREBASE_APP_ID/),
    ).toBeOnTheScreen();
  });
});

describe('with only the required settings', () => {
  beforeEach(() => {
    Constants.expoConfig.extra = {
      FIREBASE_API_KEY: 'key',
      FIREBASE_PROJECT_ID: 'project',
      FIREBASE_APP_ID: 'app',
    };
  });

  test('opens at the sign-in screen', async () => {
    render(<Root />);
    expect(await screen.findByLabelText(/e-mail/i)).toBeOnTheScreen();
  });

  test('offers no demo account and no social provider', async () => {
    render(<Root />);
    await screen.findByLabelText(/e-mail/i);
    expect(screen.queryByText(/Maya|Google|Apple/)).toBeNull();
  });
});
