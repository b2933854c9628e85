import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getRequiredAction } from '../../../functions/domain/matches.js';

const DEADLINE = 1000;
const MATCH = {
  playerIds: ['ana', 'ben'],
  postedBy: 'ana',
  reviewerIds: ['ben'],
  disputeBy: DEADLINE,
  agreeBy: DEADLINE,
};

for (const [description, status, now, expectedActions] of [
  ['both players must report a fixture', 'scheduled', DEADLINE, ['report', 'report']],
  ['the opponent must review a posted result', 'posted', DEADLINE, [null, 'review']],
  ['nobody must review a result past its deadline', 'posted', DEADLINE + 1, [null, null]],
  ['the opponent must agree to a friendly', 'proposed', DEADLINE, [null, 'agree']],
  ['nobody must agree to a friendly past its deadline', 'proposed', DEADLINE + 1, [null, null]],
  ['neither player must act on a dispute', 'disputed', DEADLINE, [null, null]],
]) {
  test(description, () => {
    const actions = MATCH.playerIds.map((userId) => getRequiredAction({ ...MATCH, status }, userId, now));
    assert.deepEqual(actions, expectedActions);
  });
}
