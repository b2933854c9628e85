import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createNotifier } from '../../../device/notifier.js';

const FACTORIES = { acme: ({ firebase }) => ({ vendor: 'acme', firebase }) };
const FIREBASE = { projectId: 'club' };

const createNamedNotifier = (notifierName) =>
  createNotifier(FACTORIES, { settings: { notifierName }, firebase: FIREBASE });

test('the setting selects the implementation', () => {
  assert.deepEqual(createNamedNotifier('acme'), { vendor: 'acme', firebase: FIREBASE });
});

test('with no setting, there is no Notifier', () => {
  assert.equal(createNamedNotifier(null), null);
});

test('an unknown name throws an error that lists the known ones', () => {
  assert.throws(() => createNamedNotifier('toString'), /Unknown NOTIFIER "toString".*acme/);
});
