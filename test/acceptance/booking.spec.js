import { addDays, getLocalDate } from '../../functions/domain/time.js';
import { formatLongDate } from '../../functions/domain/timeLabels.js';
import { toTimestamp } from '../support/bookingClub.js';
import { withMatchCommands } from '../support/ladderClub.js';
import { createTestClub, TEST_ARENA } from '../support/testClub.js';
import { expect, test } from './support/fixtures.js';
import { getButton, getSheet, getText, navigateTo, openTab } from './support/locators.js';

const DATE = addDays(getLocalDate(Date.now(), TEST_ARENA.timezone), 3);
const BOOK_PATH = `/Tabs/Book?date=${DATE}`;

const bookSlot = (club, userId, time) =>
  club.runCommand(userId, 'createBooking', { courtId: club.courtIds[0], start: toTimestamp(time, DATE) });
const pressInSheet = (page, name) => getButton(getSheet(page), name).click();

/** Presses Book, and resolves to the route of its request, which is held until `continue` is called. */
async function holdBookingRequest(page) {
  let resolveRoute;
  const heldRoute = new Promise((resolve) => {
    resolveRoute = resolve;
  });
  await page.route('**/createBooking', resolveRoute, { times: 1 });
  await pressInSheet(page, 'Book');
  return heldRoute;
}

test('acceptance check 4: booking conflict', async ({ backend, openApp }) => {
  const club = await createTestClub(backend);
  const pages = await Promise.all(club.playerIds.map((userId) => openApp(userId, BOOK_PATH)));
  for (const page of pages) await getButton(page, 'Court 1, 18:00, Free').click();

  const heldRoutes = await Promise.all(pages.map(holdBookingRequest));
  const replies = pages.map((page) => page.waitForResponse('**/createBooking'));
  await Promise.all(heldRoutes.map((route) => route.continue()));
  const winnerIndex = (await Promise.all(replies)).findIndex((reply) => reply.ok());
  const loserPage = pages[1 - winnerIndex];

  await expect(getButton(pages[winnerIndex], 'Court 1, 18:00, Mine')).toBeVisible();
  await expect(getText(loserPage, 'Slot just taken.')).toBeVisible();
  expect(await club.listDocuments('bookings')).toMatchObject([
    { userId: club.playerIds[winnerIndex], start: toTimestamp('18:00', DATE) },
  ]);

  await pressInSheet(loserPage, 'Book Court 2');
  await expect(getButton(loserPage, 'Court 2, 18:00, Mine')).toBeVisible();
});

test('acceptance check 5: booking limit', async ({ backend, openApp }) => {
  const club = await createTestClub(backend);
  const [userId] = club.playerIds;
  await bookSlot(club, userId, '08:00');
  await bookSlot(club, userId, '09:00');
  const page = await openApp(userId, BOOK_PATH);

  await getButton(page, 'Court 1, 10:00, Free').click();
  await expect(getSheet(page)).toContainText('You already hold 2 bookings, which is the limit.');
  await expect(getButton(getSheet(page), 'Book')).toBeHidden();

  await pressInSheet(page, /^Cancel Court 1, .*08:00–09:00/);
  await pressInSheet(page, 'Cancel booking');
  await pressInSheet(page, 'Book');
  await expect(getButton(page, 'Court 1, 10:00, Mine')).toBeVisible();
  await expect(getButton(page, 'Court 1, 08:00, Free')).toBeVisible();
});

test('a court is booked in three taps from Home', async ({ backend, openApp }) => {
  const club = await createTestClub(backend);
  const page = await openApp(club.playerIds[0], '/', { systemTime: toTimestamp('16:20', DATE) });

  await openTab(page, 'Book');
  await expect(getButton(page, 'Court 1, 17:00, Free')).toBeInViewport();
  await expect(getButton(page, 'Court 1, 07:00, Past')).not.toBeInViewport();
  await getButton(page, 'Court 1, 17:00, Free').click();
  await pressInSheet(page, 'Book');
  await expect(getButton(page, 'My bookings, 1 of 2 held')).toBeVisible();
  expect(await club.listDocuments('bookings')).toMatchObject([{ start: toTimestamp('17:00', DATE) }]);
});

test('the names and times stay beside their cells in a grid of 40 courts', async ({ backend, openApp }) => {
  const club = await createTestClub(backend, { arena: { courtCount: 40 } });
  const page = await openApp(club.playerIds[0], BOOK_PATH);
  const lastCell = getButton(page, 'Court 40, 21:00, Free');
  await getButton(page, 'Court 1, 08:00, Free').hover();
  await expect(lastCell).not.toBeAttached();

  await page.mouse.wheel(5000, 0);
  await lastCell.scrollIntoViewIfNeeded();
  await expect(page.getByText('Court 40', { exact: true })).toBeInViewport();
  await expect(page.getByText('21:00', { exact: true })).toBeInViewport();
});

test('a booking made for a challenge is linked to it', async ({ backend, openApp }) => {
  const club = await createTestClub(backend, { playerNames: ['Ana Alves', 'Ben Braun'] });
  const [challengedId, challengerId] = club.playerIds;
  const challengeId = await withMatchCommands(club).createAcceptedChallenge(challengerId, challengedId);
  const page = await openApp(challengerId, `${BOOK_PATH}&challengeId=${challengeId}`);

  await getButton(page, 'Court 2, 09:00, Free').click();
  await expect(page.getByRole('checkbox', { name: 'For my challenge with Ana Alves' })).toBeChecked();
  await pressInSheet(page, 'Book');
  await getButton(page, 'My bookings, 1 of 2 held').click();
  await expect(getText(page, 'Court 2 · challenge with Ana Alves')).toBeVisible();
});

test('a watched slot hides its owner, and turns free when they cancel', async ({ backend, openApp }) => {
  const club = await createTestClub(backend, { playerNames: ['Ana Alves', 'Ben Braun'] });
  const booking = await bookSlot(club, club.playerIds[0], '09:00');
  const page = await openApp(club.playerIds[1], BOOK_PATH);

  await getButton(page, 'Court 1, 09:00, Booked').click();
  await expect(getSheet(page)).not.toContainText('Ana');
  await pressInSheet(page, 'Watch Court 1');
  await getButton(page, 'Court 1, 09:00, Watching').click();
  await club.runCommand(booking.userId, 'booking.cancel', { bookingId: booking.id });
  await pressInSheet(page, 'Continue to book');
  await expect(getSheet(page)).toContainText('Book Court 1?');
});

test('an organizer cancels a booking, and its owner sees why', async ({ backend, openApp }) => {
  const club = await createTestClub(backend, { playerNames: ['Ana Alves'] });
  await bookSlot(club, club.playerIds[0], '09:00');
  const [page, ownerPage] = await Promise.all([
    openApp(club.organizerId, BOOK_PATH),
    openApp(club.playerIds[0], '/MyBookings'),
  ]);
  await expect(getText(ownerPage, 'Bookings appear here once they’re over.')).toBeVisible();

  await getButton(page, 'Court 1, 09:00, Booked').click();
  await expect(getSheet(page)).toContainText('Ana Alves');
  await pressInSheet(page, 'Cancel their booking');
  await page.getByRole('textbox', { name: 'Reason' }).fill('Net repair');
  await pressInSheet(page, 'Cancel booking');
  await expect(getText(ownerPage, 'Cancelled by the arena: Net repair')).toBeVisible();
});

test('an organizer blocks two courts weekly after a preview, then removes one date', async ({
  backend,
  openApp,
}) => {
  const club = await createTestClub(backend, { playerNames: ['Ana Alves'] });
  await bookSlot(club, club.playerIds[0], '09:00');
  const page = await openApp(club.organizerId, BOOK_PATH);

  await getButton(page, 'Court 2, 09:00, Free').click();
  await pressInSheet(page, 'Block this slot');
  await page.getByRole('textbox', { name: 'Reason' }).fill('Juniors');
  await page.getByRole('checkbox', { name: 'Court 1' }).click();
  await page.getByRole('switch', { name: /^Repeat every/ }).click();
  await getButton(page, 'Add block').click();
  await expect(getSheet(page)).toContainText('Ana Alves');
  await pressInSheet(page, 'Cancel 1 booking');

  await getButton(page, 'Court 1, 09:00, Blocked: Juniors').click();
  await pressInSheet(page, 'Remove block: Juniors');
  await pressInSheet(page, 'Remove');
  await expect(getButton(page, 'Court 1, 09:00, Free')).toBeVisible();
  await page.getByRole('radio', { name: formatLongDate(addDays(DATE, 7)) }).click();
  await expect(getButton(page, 'Court 2, 09:00, Blocked: Juniors')).toBeVisible();
});

test('new hours and a new court appear in the grid', async ({ backend, openApp }) => {
  const club = await createTestClub(backend, { playerCount: 0 });
  const page = await openApp(club.organizerId, BOOK_PATH);
  await expect(getButton(page, 'Court 1, 07:00, Free')).toBeVisible();
  await navigateTo(page, 'CourtsAndHours');

  await page.getByRole('textbox', { name: 'Opens' }).fill('7.30');
  await getButton(page, 'Save hours').click();
  await expect(getText(page, 'Opening hours saved.')).toBeVisible();
  await getButton(page, 'Add a court').click();
  await pressInSheet(page, 'Save');
  await getButton(page, 'Back').click();
  await expect(getButton(page, 'Court 3, 07:30, Free')).toBeVisible();
});
