import { RESPONSE_WINDOW_MS } from '../../functions/domain/challenges.js';
import { findEntry } from '../../functions/domain/standings.js';
import { MINUTE_MS } from '../../functions/domain/time.js';
import { listSlotStarts, withMatchCommands } from '../support/ladderClub.js';
import { createTestClub } from '../support/testClub.js';
import { expect, test } from './support/fixtures.js';
import { getButton, getSheet, getText, openTab } from './support/locators.js';

async function createClub(backend, arena) {
  const club = await createTestClub(backend, { playerNames: ['Ana Alves', 'Ben Brown'], arena });
  const [anaId, benId] = club.playerIds;
  return { club: withMatchCommands(club), anaId, benId };
}

test('acceptance check 10: challenge expiry', async ({ backend, openApp }) => {
  const { club, anaId, benId } = await createClub(backend);
  await club.issueChallenge(benId, anaId, { now: Date.now() - RESPONSE_WINDOW_MS - MINUTE_MS });
  const page = await openApp(benId, '/Tabs/Play', { systemTime: Date.now() - 3 * MINUTE_MS });
  await expect(getText(page, 'Waiting for an answer')).toBeVisible();

  await page.clock.fastForward(3 * MINUTE_MS);
  await page.getByRole('button', { name: /Ana Alves.*Expired/ }).click();
  await expect(getText(page, /wasn’t answered within 72 hours/)).toBeVisible();
  await getButton(page, 'New challenge').click();
  await getButton(page, 'Send challenge').click();

  await expect(getText(page, /^Ana has until/)).toBeVisible();
});

test('accepting an offered time books a court that both players see', async ({ backend, openApp }) => {
  const { anaId, benId } = await createClub(backend);
  const [benPage, anaPage] = await Promise.all([openApp(benId), openApp(anaId)]);

  await getButton(benPage, 'Challenge').click();
  await benPage.getByRole('radio').nth(3).click();
  await benPage.getByRole('checkbox', { name: '18:00' }).click();
  await getButton(benPage, 'Send challenge').click();
  await expect(anaPage.getByRole('tab', { name: 'Play, 1 to do' })).toBeVisible();
  await anaPage.getByRole('button', { name: /Ben challenged you/ }).click();
  await getButton(anaPage, 'Accept and book Court 1').click();

  await expect(getText(anaPage, 'Court 1 · booked by Ben')).toBeVisible();
  await expect(getText(benPage, 'Court 1 · booked by you')).toBeVisible();
  await expect(getText(benPage, /18:00–19:00/)).toBeVisible();
});

test('an offered time whose last court is taken cannot be accepted', async ({ backend, openApp }) => {
  const { club, anaId, benId } = await createClub(backend, { courtCount: 1 });
  const challengeId = crypto.randomUUID();
  const [start] = listSlotStarts(2);
  await club.runCommand(benId, 'challenges.issue', {
    challengeId,
    challengedId: anaId,
    offeredStarts: [start],
  });
  const page = await openApp(anaId, `/ChallengeDetail?challengeId=${challengeId}`);
  await expect(getButton(page, 'Accept and book Court 1')).toBeEnabled();

  await club.runCommand(club.organizerId, 'createBooking', { courtId: club.courtIds[0], start });

  await expect(getText(page, 'No court is free any more')).toBeVisible();
  await expect(getButton(page, 'Accept')).toBeDisabled();
});

test('a second decline lets the organizer set the player away in one tap', async ({ backend, openApp }) => {
  const { club, anaId, benId } = await createClub(backend);
  await club.runCommand(anaId, 'challenges.decline', {
    challengeId: await club.issueChallenge(benId, anaId),
  });
  await club.issueChallenge(benId, anaId);
  const [page, organizerPage] = await Promise.all([
    openApp(anaId),
    openApp(club.organizerId, '/OrganizerQueue'),
  ]);

  await openTab(page, 'Play');
  await page.getByRole('button', { name: /Ben challenged you/ }).click();
  await getButton(page, 'Decline').click();
  await getButton(getSheet(page), 'Decline').click();

  await expect(getText(page, 'This challenge was declined.')).toBeVisible();

  await getButton(organizerPage, 'Set away: Ana Alves').click();
  await expect(getText(organizerPage, 'Nothing to settle')).toBeVisible();
  expect(findEntry(await club.readStandings(), anaId).away).toMatchObject({ until: null });
});

test('accepting reveals the phone that the challenger shares', async ({ backend, openApp }) => {
  const { club, anaId, benId } = await createClub(backend);
  await backend.db.doc(`users/${benId}`).update({ phone: '+4915112345678', sharePhone: true });
  const page = await openApp(
    anaId,
    `/ChallengeDetail?challengeId=${await club.issueChallenge(benId, anaId)}`,
  );

  await getButton(page, 'Accept').click();

  await expect(getText(page, '+4915112345678')).toBeVisible();
});
