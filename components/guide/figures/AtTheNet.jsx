import { Ellipse, G, Path, Rect } from 'react-native-svg';
import { Canvas } from './parts/Canvas.jsx';
import { COLORS } from './parts/colors.js';
import { Label, MutedLabel } from './parts/Label.jsx';
import { Arrow, Segment, Trajectory } from './parts/lines.jsx';
import { Ball, Group, Verdict } from './parts/markers.jsx';

const DESCRIPTION =
  'Three shots at the net, from the side. Hitting the ball before it has crossed the net loses the point. ' +
  'Hitting it on your own side and following through over the net is good. Reaching over for a ball ' +
  'that bounced on your side and spun back is good, provided you do not touch the net.';

const PANEL = { width: 144, height: 108 };
const NET_X = PANEL.width / 2;
const GROUND_Y = 86;

/** `x` and `y` locate the centre of the strings. */
function Racket({ x, y, angle, opacity = 1 }) {
  return (
    <Group x={x} y={y} angle={angle}>
      <G fill="none" stroke={COLORS.line} strokeLinecap="round" opacity={opacity}>
        <Path d="M-4 -10 V10 M0 -12 V12 M4 -10 V10 M-7 -6 H7 M-8 0 H8 M-7 6 H7" strokeWidth={0.4} />
        <Ellipse rx={8.5} ry={12} strokeWidth={1.8} />
        <Path d="M-5 10 L0 21 L5 10" strokeWidth={1.5} />
        <Path d="M0 21 V33" strokeWidth={3.2} />
      </G>
    </Group>
  );
}

function Scene({ index, isLegal, text, children }) {
  return (
    <Group x={10} y={10 + index * (PANEL.height + 8)}>
      <Rect {...PANEL} rx={7} fill={COLORS.panel} />
      <Segment from={{ x: 0, y: GROUND_Y }} to={{ x: PANEL.width, y: GROUND_Y }} color={COLORS.legal} />
      <Segment from={{ x: NET_X, y: 4 }} to={{ x: NET_X, y: 56 }} color={COLORS.legal} width={0.7} isDashed />
      <Segment from={{ x: NET_X, y: 56 }} to={{ x: NET_X, y: GROUND_Y }} width={3} />
      <MutedLabel x={NET_X / 2} y={97} text="Your side" />
      <MutedLabel x={NET_X * 1.5} y={97} text="Their side" />
      {children}
      <Verdict x={162} y={24} isLegal={isLegal} text={isLegal ? 'Good' : 'Point lost'} />
      <Label x={154} y={61} text={text} anchor="start" weight="regular" />
    </Group>
  );
}

export function AtTheNet() {
  return (
    <Canvas height={360} description={DESCRIPTION}>
      <Scene index={0} isLegal={false} text={'You hit the ball\nbefore it has\ncrossed the net'}>
        <Racket x={88} y={28} angle={62} />
        <Trajectory path="M138 42 Q120 27 98 27" />
        <Ball x={95} y={27} />
      </Scene>
      <Scene index={1} isLegal text={'You hit it on your\nside, then follow\nthrough over'}>
        <Racket x={42} y={24} angle={20} />
        <Racket x={92} y={42} angle={78} opacity={0.5} />
        <Arrow from={{ x: 56, y: 29 }} to={{ x: 76, y: 34 }} />
        <Trajectory path="M138 22 Q92 6 50 20" />
        <Ball x={47} y={21} />
      </Scene>
      <Scene index={2} isLegal text={'It bounces, spins\nback, and you\nreach over for it'}>
        <Racket x={96} y={36} angle={112} />
        <Trajectory path={`M62 6 Q36 20 40 ${GROUND_Y} Q58 30 96 46`} />
        <Ball x={97} y={46} />
      </Scene>
    </Canvas>
  );
}
