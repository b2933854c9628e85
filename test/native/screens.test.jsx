import AsyncStorage from '@react-native-async-storage/async-storage';
import { createNavigationContainerRef } from '@react-navigation/native';
import { act, render, screen, waitFor } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { createRootComponent } from '../../app/createRootComponent.jsx';
import { ROUTES } from '../../app/navigation/routes/index.js';
import { ArenaMap } from '../../device/ArenaMap.jsx';
import { demoSnapshot, fetchSource } from './support/snapshotReads.js';

jest.mock('../../firebase/reads.js', () => require('./support/snapshotReads.js'));
jest.mock('../../firebase/connection.js', () => ({ subscribeToConnection: () => () => {} }));
jest.mock('../../firebase/session.js', () => ({ subscribeToUserId: () => () => {} }));
jest.mock('../../firebase/signIn.js', () => ({ subscribeToEmail: () => () => {} }));
jest.useFakeTimers();

const { screenCases, documentsByPath } = demoSnapshot;
const consoleError = jest.spyOn(console, 'error');

async function openScreen({ userId, route, params }) {
  const navigationRef = createNavigationContainerRef();
  const Root = createRootComponent(() => ({
    settings: { socialProviders: ['google', 'apple'] },
    secureStore: { getItem: async () => userId },
    navigationProps: { ref: navigationRef, initialState: { routes: [{ name: route, params }] } },
    ArenaMap,
  }));
  render(<Root />);
  await waitFor(() => expect(navigationRef.isReady()).toBe(true));
}

beforeEach(async () => {
  consoleError.mockClear();
  await AsyncStorage.clear();
});

test('every route has a screen case', () => {
  const coveredNames = screenCases.map(({ route, params }) => (route === 'Tabs' ? params.screen : route));
  expect(ROUTES.map(({ name }) => name).filter((name) => !coveredNames.includes(name))).toEqual([]);
});

test.each(screenCases)('$route shows $textPattern to $userId', async (screenCase) => {
  await openScreen(screenCase);
  await screen.findAllByText(new RegExp(screenCase.textPattern));
  await act(() => jest.advanceTimersByTimeAsync(1000));
  expect(consoleError).not.toHaveBeenCalled();
});

test('pulling the rankings down shows the standings that the server has now', async () => {
  await openScreen({
    userId: 'maya',
    route: 'Tabs',
    params: { screen: 'Rankings', params: { view: 'class' } },
  });
  await screen.findByText('Ines Rocha');
  const standings = documentsByPath['arenas/riverside/standings/current'];
  const renamedStandings = {
    ...standings,
    entriesJson: standings.entriesJson.replace('Ines Rocha', 'Ines Costa'),
  };
  const fetchStoredSource = fetchSource.getMockImplementation();
  fetchSource.mockImplementation(async (firebase, source) =>
    source.path.includes('standings') ? renamedStandings : fetchStoredSource(firebase, source),
  );

  await act(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());

  expect(await screen.findByText('Ines Costa')).toBeOnTheScreen();
});

test('the profile is persisted when the server answers before the stored cache has loaded', async () => {
  AsyncStorage.getItem.mockImplementationOnce(
    () => new Promise((resolve) => setTimeout(() => resolve(null), 500)),
  );
  await openScreen({ userId: 'noah', route: 'DataAndCredits' });

  await waitFor(async () => expect(await AsyncStorage.getItem('queryCache.noah')).toContain('Noah Fischer'), {
    timeout: 5000,
  });
});
