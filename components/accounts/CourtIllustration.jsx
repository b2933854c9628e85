import { View } from 'react-native';
import Svg, { Circle, Ellipse, G, Path } from 'react-native-svg';
import { palette } from '../../constants/palette.js';

const WIDTH = 390;
const HEIGHT = 190;
const FRAME_STYLE = { width: '100%', maxWidth: 480, aspectRatio: WIDTH / HEIGHT, alignSelf: 'center' };

const COURT_OUTLINE = 'M130 56H260L394 190H-4Z';
const SINGLES_SIDELINES = 'M146 56 46 190M244 56 344 190';
const SERVICE_LINES = 'M136 70H254M82 142H308M195 70V142';
const NET = 'M78 74Q195 80 312 74V98H78Z';
const NET_CORD_AND_POSTS = 'M78 98V74Q195 80 312 74V98';
const BALL_FLIGHT = 'M166 46Q214 8 250 126Q272 66 310 42';
const BALL_SEAMS = 'M315 20Q328 28 318 44M338 18Q328 33 341 41';

/** A court seen from the baseline, with a ball that bounces up out of it. */
export function CourtIllustration() {
  return (
    <View aria-hidden style={FRAME_STYLE}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        <G fill="none" stroke={palette.green[300]} strokeOpacity={0.55} strokeWidth={1.5}>
          <Path d={COURT_OUTLINE} fill={palette.green[800]} />
          <Path d={SINGLES_SIDELINES} />
          <Path d={SERVICE_LINES} />
        </G>
        <Path d={NET} fill={palette.green[950]} fillOpacity={0.6} />
        <Ellipse cx={250} cy={127} rx={9} ry={3} fill={palette.green[950]} />
        <Circle cx={328} cy={31} r={17} fill={palette.green[400]} />
        <G fill="none" strokeWidth={2.5} strokeLinecap="round" strokeLinejoin="round">
          <Path d={NET_CORD_AND_POSTS} stroke={palette.white} />
          <Path d={BALL_FLIGHT} stroke={palette.green[400]} strokeDasharray="1 7" />
          <Path d={BALL_SEAMS} stroke={palette.green[900]} strokeWidth={2} />
        </G>
      </Svg>
    </View>
  );
}
