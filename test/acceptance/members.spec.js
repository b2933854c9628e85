import { createApplicant } from '../support/applicants.js';
import { createTestClub } from '../support/testClub.js';
import { expect, test } from './support/fixtures.js';
import { getButton, getSheet, getText } from './support/locators.js';

test('an applicant is told that the organizer rejected the request', async ({ backend, openApp }) => {
  const club = await createTestClub(backend, { playerCount: 0 });
  const applicantId = await createApplicant(backend, club, 'Pia Pending');
  const [applicantPage, organizerPage] = await Promise.all([
    openApp(applicantId, '/ArenaFinder'),
    openApp(club.organizerId, '/Members'),
  ]);

  await organizerPage.getByRole('button', { name: /Pia Pending/ }).click();
  await getButton(getSheet(organizerPage), 'Reject').click();

  await expect(getText(applicantPage, 'Your request to join Parkside Tennis wasn’t approved.')).toBeVisible();
});

test('an organizer finds a member without typing accents, and removes them', async ({ backend, openApp }) => {
  const club = await createTestClub(backend, { playerNames: ['Ana Alves', 'João Braga'] });
  const page = await openApp(club.organizerId, '/Members');

  await page.getByRole('searchbox', { name: 'Find a member' }).fill('joao');
  await expect(page.getByRole('heading', { name: '1 member' })).toBeVisible();
  await page.getByRole('button', { name: /João Braga/ }).click();
  await getButton(page, 'Remove from arena').click();
  await getButton(getSheet(page), 'Remove').click();

  await expect(getText(page, 'No member found')).toBeVisible();
});

test('the last organizer picks a successor and leaves', async ({ backend, openApp }) => {
  const club = await createTestClub(backend, { playerNames: ['Ana Alves', 'João Braga'] });
  const page = await openApp(club.organizerId, '/LeaveArena');

  await expect(getButton(page, 'Leave arena')).toBeDisabled();
  await page.getByRole('button', { name: /^New organizer/ }).click();
  await page.getByRole('radio', { name: 'João Braga' }).click();
  await getButton(page, 'Leave arena').click();
  await getButton(getSheet(page), 'Leave').click();

  await expect(getButton(page, 'Find an arena')).toBeVisible();
  expect((await club.readMembership(club.playerIds[1])).role).toBe('organizer');
});

test('an organizer renames the arena', async ({ backend, openApp }) => {
  const club = await createTestClub(backend, { playerCount: 0 });
  const page = await openApp(club.organizerId, '/OrganizerConsole');

  await page.getByRole('button', { name: /^Arena details/ }).click();
  await page.getByLabel('Arena name').fill('  Lakeside   Tennis ');
  await getButton(page, 'Save').click();

  await expect(page.getByRole('heading', { name: 'Organizer console' })).toBeVisible();
  expect((await club.readArena()).name).toBe('Lakeside Tennis');
});
