import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { renderHook } from '@testing-library/react-native';
import { AccountContext, MemberContext } from '../../context/AccountContext.js';
import { ServicesContext } from '../../context/ServicesContext.js';
import { useNotices } from '../../hooks/notifications/useNotices.js';

const MEMBER = {
  userId: 'ana',
  arenaId: 'parkside',
  arena: { timezone: 'Europe/Berlin' },
  getPlayerName: () => 'Ben Braun',
};
const MESSAGE = {
  userId: 'ana',
  arenaId: 'parkside',
  type: 'challenge-declined',
  params: { actorId: 'ben' },
};
const QUERY_KEY = ['once', 'challenges'];

function renderNotices(mutedNotifications = []) {
  const notifier = { register: jest.fn(async () => {}), onMessage: jest.fn() };
  const onNotice = jest.fn();
  const queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  queryClient.setQueryData(QUERY_KEY, []);

  renderHook(() => useNotices(onNotice), {
    wrapper: ({ children }) => (
      <QueryClientProvider client={queryClient}>
        <ServicesContext value={{ notifier }}>
          <AccountContext value={{ profile: { mutedNotifications } }}>
            <MemberContext value={MEMBER}>{children}</MemberContext>
          </AccountContext>
        </ServicesContext>
      </QueryClientProvider>
    ),
  });
  const [deliverMessage] = notifier.onMessage.mock.lastCall;
  return { notifier, onNotice, queryClient, deliverMessage };
}

test('a message shows a notice with the actor’s current name', () => {
  const { onNotice, deliverMessage } = renderNotices();
  deliverMessage(MESSAGE);
  expect(onNotice).toHaveBeenCalledWith(
    MESSAGE,
    expect.objectContaining({ title: 'Ben Braun declined your challenge' }),
  );
});

test.each(['push', 'challenges'])('with %s muted, a message only refetches', (mutedName) => {
  const { onNotice, queryClient, deliverMessage } = renderNotices([mutedName]);
  deliverMessage(MESSAGE);
  expect(queryClient.getQueryState(QUERY_KEY).isInvalidated).toBe(true);
  expect(onNotice).not.toHaveBeenCalled();
});

test.each([
  ['for another user', { userId: 'cleo' }],
  ['from another arena', { arenaId: 'lakeside' }],
  ['of an unknown type', { type: 'season-opened' }],
])('a message %s shows no notice', (_, changes) => {
  const { onNotice, deliverMessage } = renderNotices();
  deliverMessage({ ...MESSAGE, ...changes });
  expect(onNotice).not.toHaveBeenCalled();
});

test('the device registers only while push is on', () => {
  expect(renderNotices().notifier.register).toHaveBeenCalledTimes(1);
  expect(renderNotices(['push']).notifier.register).not.toHaveBeenCalled();
});
