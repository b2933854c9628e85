import { POINT_NAMES } from '../../../utils/guide/scoreCalls.js';
import { Canvas, CANVAS_WIDTH } from './parts/Canvas.jsx';
import { COLORS } from './parts/colors.js';
import { MutedLabel } from './parts/Label.jsx';
import { Arrow } from './parts/lines.jsx';
import { BoxLabel, Group } from './parts/markers.jsx';

const DESCRIPTION =
  'Points run love, 15, 30, 40, game. At 40–40 the score is deuce. Whoever wins the next point has the ' +
  'advantage: winning one more takes the game, and losing it brings the score back to deuce.';

const STEP_SPACING = 53;

function AdvantageBranch({ direction, role }) {
  const x = direction * 82;
  return (
    <>
      <Arrow from={{ x: direction * 38, y: 104 }} to={{ x: direction * 88, y: 141 }} />
      <Arrow
        from={{ x: direction * 50, y: 143 }}
        to={{ x: direction * 17, y: 117 }}
        color={COLORS.ball}
        isDashed
      />
      <BoxLabel x={x} y={165} width={88} height={38} text={`Advantage\n${role}`} />
      <Arrow from={{ x, y: 187 }} to={{ x, y: 210 }} />
      <BoxLabel x={x} y={228} width={88} text="Game" fill={COLORS.legal} />
    </>
  );
}

export function GameFlow() {
  return (
    <Canvas height={256} description={DESCRIPTION}>
      {POINT_NAMES.map((name, index) => (
        <Group key={name} x={32 + index * STEP_SPACING} y={29}>
          <BoxLabel x={0} y={0} width={36} text={name} />
          <Arrow from={{ x: 20, y: 0 }} to={{ x: 29, y: 0 }} />
        </Group>
      ))}
      <BoxLabel x={246} y={29} width={44} text="Game" fill={COLORS.legal} />
      <Arrow from={{ x: 187, y: 46 }} to={{ x: 153, y: 81 }} />
      <MutedLabel x={182} y={68} text="at 40–40" anchor="start" />

      <Group x={CANVAS_WIDTH / 2}>
        <BoxLabel x={0} y={99} width={68} text="Deuce" fill={COLORS.ball} />
        <AdvantageBranch direction={-1} role="server" />
        <AdvantageBranch direction={1} role="receiver" />
        <MutedLabel x={0} y={150} text={'leader\nloses a\npoint'} color={COLORS.ball} />
        <MutedLabel x={0} y={199} text="leader wins a point" />
      </Group>
    </Canvas>
  );
}
