import { z } from 'zod';
import { parseTypedNumber } from './digits.js';
import { createTextSchema, nameSchema } from './fields.js';
import { MAX_COURT_COUNT, MAX_NAME_LENGTH, MAX_TEXT_LENGTH } from './limits.js';
import { hoursSchema } from './schedule.js';

export const SURFACE_LABELS = { clay: 'Clay', hard: 'Hard', grass: 'Grass', synthetic: 'Synthetic' };

const createCoordinateSchema = (maxDegrees) =>
  z.number('Place the arena on the map.').min(-maxDegrees).max(maxDegrees);

export const arenaDetailsSchema = z.object({
  name: nameSchema,
  surface: z.enum(Object.keys(SURFACE_LABELS), 'Choose a surface.'),
  city: createTextSchema('a city', MAX_NAME_LENGTH),
  address: createTextSchema('an address', MAX_TEXT_LENGTH),
  lat: createCoordinateSchema(90),
  lng: createCoordinateSchema(180),
});

const courtCountSchema = z
  .int('Enter a whole number, such as 4.')
  .min(1, 'An arena needs at least one court.')
  .max(MAX_COURT_COUNT, `An arena can have at most ${MAX_COURT_COUNT} courts.`);

export const newArenaSchema = hoursSchema.safeExtend({
  ...arenaDetailsSchema.shape,
  courtCount: z.preprocess(parseTypedNumber, courtCountSchema),
});

export const createInitialCourts = (courtCount) =>
  Array.from({ length: courtCount }, (_, index) => ({
    id: `court-${index + 1}`,
    name: `Court ${index + 1}`,
    active: true,
  }));
