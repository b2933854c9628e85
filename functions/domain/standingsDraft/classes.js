import { z } from 'zod';
import { nameSchema } from '../fields.js';
import { MAX_CLASS_COUNT } from '../limits.js';
import { hasSameItems } from '../lists.js';
import { Refusal } from '../refusal.js';
import { findClass, listLadder } from '../standings.js';
import { requireClass, updateStandings } from './draft.js';

export const classDetailsSchema = z.object({ name: nameSchema });

function setClasses(draft, classes) {
  updateStandings(draft, { classes: classes.map(({ id, name }, index) => ({ id, name, order: index + 1 })) });
}

/** Renames the class `id`, or adds it as the lowest class. */
export function upsertClass(draft, { id, name }) {
  const { classes } = draft.standings;
  const duplicate = classes.find(
    (other) => other.id !== id && other.name.toLowerCase() === name.toLowerCase(),
  );
  if (duplicate) throw new Refusal('class-name-taken', { name: duplicate.name });

  if (findClass(draft.standings, id)) {
    const renamedClasses = classes.map((other) => (other.id === id ? { id, name } : other));
    setClasses(draft, renamedClasses);
    return;
  }
  if (classes.length >= MAX_CLASS_COUNT) throw new Refusal('class-limit');
  setClasses(draft, [...classes, { id, name }]);
}

export function setClassOrder(draft, classIds) {
  const currentIds = draft.standings.classes.map(({ id }) => id);
  if (!hasSameItems(currentIds, classIds)) throw new Refusal('classes-changed');
  const orderedClasses = classIds.map((classId) => requireClass(draft, classId));
  setClasses(draft, orderedClasses);
}

export function removeClass(draft, classId) {
  const { name } = requireClass(draft, classId);
  const remainingClasses = draft.standings.classes.filter(({ id }) => id !== classId);
  if (remainingClasses.length === 0) throw new Refusal('last-class');
  const playerCount = listLadder(draft.standings, classId).length;
  if (playerCount > 0) throw new Refusal('class-has-players', { name, playerCount });
  setClasses(draft, remainingClasses);
}
