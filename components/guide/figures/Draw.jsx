import { Path } from 'react-native-svg';
import { firstRound } from '../../../functions/domain/draw.js';
import { Canvas } from './parts/Canvas.jsx';
import { COLORS } from './parts/colors.js';
import { Label } from './parts/Label.jsx';
import { BoxLabel, Group } from './parts/markers.jsx';

const DRAW_SIZE = 8;
const SEEDS = ['Seed 1', 'Seed 2', 'Seed 3', 'Seed 4', 'Seed 5', 'Seed 6'];
const UNDECIDED = 'Winner';
const FIXTURES = firstRound(SEEDS, DRAW_SIZE);

const ROUNDS = [
  { name: 'First round', entrants: FIXTURES.flat() },
  { name: 'Semi-finals', entrants: FIXTURES.map(([seed, opponent]) => (opponent ? UNDECIDED : seed)) },
  { name: 'Final', entrants: [UNDECIDED, UNDECIDED] },
];

const describeFixture = ([seed, opponent]) =>
  opponent ? `${seed} plays ${opponent}.` : `${seed} has a bye into the semi-finals.`;

const DESCRIPTION = `A draw of ${DRAW_SIZE} places with ${SEEDS.length} players. ${FIXTURES.map(describeFixture).join(' ')}`;

const BRACKET = { top: 34, height: 232 };
const BOX_WIDTH = 68;
const COLUMN_SPACING = 94;

function Entrant({ name }) {
  const size = { x: 0, y: 0, width: BOX_WIDTH, height: 23 };
  if (name === null) return <BoxLabel {...size} text="Bye" fill={COLORS.ball} />;
  if (name === UNDECIDED)
    return <BoxLabel {...size} text={name} fill={COLORS.net} color={COLORS.mutedText} />;
  return <BoxLabel {...size} text={name} />;
}

function Connector({ offsetY }) {
  const path = `M${BOX_WIDTH / 2} 0 H${COLUMN_SPACING / 2} V${offsetY} H${COLUMN_SPACING - BOX_WIDTH / 2}`;
  return <Path d={path} fill="none" stroke={COLORS.legal} strokeWidth={1.2} />;
}

export function Draw() {
  return (
    <Canvas height={276} description={DESCRIPTION}>
      {ROUNDS.map(({ name, entrants }, roundIndex) => {
        const rowHeight = BRACKET.height / entrants.length;
        const isFinal = roundIndex === ROUNDS.length - 1;
        return (
          <Group key={name} x={46 + roundIndex * COLUMN_SPACING}>
            <Label x={0} y={19} text={name} weight="bold" />
            {entrants.map((entrant, index) => (
              <Group key={index} y={BRACKET.top + (index + 0.5) * rowHeight}>
                <Entrant name={entrant} />
                {!isFinal && <Connector offsetY={(index % 2 === 0 ? rowHeight : -rowHeight) / 2} />}
              </Group>
            ))}
          </Group>
        );
      })}
    </Canvas>
  );
}
