// An oracle for the property tests. It imports nothing from the domain, and works on the log of actions.

const POINTS = {
  played: { challenge: 10, friendly: 10, tournament: 15 },
  walkover: { challenge: 5, tournament: 10 },
};

function removeFromLadder({ members, ladders }, userId) {
  const ladder = ladders[members.get(userId).classId];
  ladder?.splice(ladder.indexOf(userId), 1);
}

function appendToLadder({ members, ladders }, userId) {
  ladders[members.get(userId).classId]?.push(userId);
}

function countResult({ members, ladders }, { type, winnerId, loserId, walkover, challengerId }) {
  const winner = members.get(winnerId);
  const loser = members.get(loserId);
  winner.points += POINTS[walkover ? 'walkover' : 'played'][type];
  winner.wins += 1;
  if (!walkover) {
    loser.points += 2;
    loser.losses += 1;
  }

  if (challengerId !== winnerId || !winner.classId || winner.classId !== loser.classId) return;
  const ladder = ladders[winner.classId];
  const indexes = [ladder.indexOf(winnerId), ladder.indexOf(loserId)];
  ladder[Math.min(...indexes)] = winnerId;
  ladder[Math.max(...indexes)] = loserId;
}

const ACTIONS = {
  join(state, { userId, classId }) {
    state.members.set(userId, {
      userId,
      classId,
      points: 0,
      wins: 0,
      losses: 0,
      awaySince: null,
      awayDays: 0,
    });
    appendToLadder(state, userId);
  },
  leave(state, { userId }) {
    removeFromLadder(state, userId);
    state.members.delete(userId);
  },
  changeClass(state, { userId, classId }) {
    if (state.members.get(userId).classId === classId) return;
    removeFromLadder(state, userId);
    state.members.get(userId).classId = classId;
    appendToLadder(state, userId);
  },
  arrange(state, { userId, index }) {
    removeFromLadder(state, userId);
    state.ladders[state.members.get(userId).classId].splice(index, 0, userId);
  },
  goAway(state, { userId, dayIndex }) {
    state.members.get(userId).awaySince = dayIndex;
  },
  comeBack(state, { userId, dayIndex }) {
    const member = state.members.get(userId);
    member.awayDays += dayIndex - member.awaySince;
    member.awaySince = null;
    if (member.awayDays <= 30) return;
    removeFromLadder(state, userId);
    appendToLadder(state, userId);
  },
  post(state, { result, isCounted }) {
    if (isCounted) countResult(state, result);
  },
};

/** Returns `[{ userId, classId, points, wins, losses, overallPos, classPos }]` after all of `actions`. */
export function recountStandings(actions, classIds) {
  const state = { members: new Map(), ladders: Object.fromEntries(classIds.map((classId) => [classId, []])) };
  for (const action of actions) ACTIONS[action.type](state, action);

  const isPresent = (userId) => state.members.get(userId).awaySince === null;
  const getClassPos = (userId, classId) =>
    classId && isPresent(userId) ? state.ladders[classId].filter(isPresent).indexOf(userId) + 1 : null;

  // A Map iterates in join order, and the sort is stable.
  return [...state.members.values()]
    .sort((a, b) => a.losses - b.losses)
    .sort((a, b) => b.wins - a.wins)
    .sort((a, b) => b.points - a.points)
    .map(({ userId, classId, points, wins, losses }, index) => ({
      userId,
      classId,
      points,
      wins,
      losses,
      overallPos: index + 1,
      classPos: getClassPos(userId, classId),
    }));
}
