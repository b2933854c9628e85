import assert from 'node:assert/strict';
import { it } from 'node:test';
import {
  COURT,
  createCourtProjection,
  formatMeasure,
  getServeLayout,
} from '../../../utils/guide/courtGeometry.js';

it('labels the measures in the metres and feet of Rule 1', () => {
  assert.deepEqual(Object.values(COURT).map(formatMeasure), [
    '23.77 m · 78 ft',
    '8.23 m · 27 ft',
    '10.97 m · 36 ft',
    '6.40 m · 21 ft',
    '0.914 m · 3 ft',
    '1.07 m · 3.5 ft',
    '0.914 m · 3 ft',
  ]);
});

const getQuadrant = ({ x, y }) => `${y < 0 ? 'top' : 'bottom'} ${x < 0 ? 'left' : 'right'}`;

const SERVE_CASES = [
  { isPortrait: false, endSign: -1, side: 'right', expected: ['bottom left', 'top right'] },
  { isPortrait: false, endSign: -1, side: 'left', expected: ['top left', 'bottom right'] },
  { isPortrait: false, endSign: 1, side: 'right', expected: ['top right', 'bottom left'] },
  { isPortrait: true, endSign: -1, side: 'right', expected: ['bottom right', 'top left'] },
];

for (const { isPortrait, endSign, side, expected } of SERVE_CASES) {
  it(`draws a serve from the ${side} from ${expected.join(' to ')}`, () => {
    const projection = createCourtProjection({ x: 0, y: 0, scale: 1, isPortrait });
    const { server, serviceBox } = getServeLayout(projection, { side, endSign });
    const boxCentre = { x: serviceBox.x + serviceBox.width / 2, y: serviceBox.y + serviceBox.height / 2 };
    assert.deepEqual([server, boxCentre].map(getQuadrant), expected);
  });
}
