import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { AppText } from './AppText';
import { getScoreAppearance, MAX_SCORE } from '../utils/scoreBands';
import { colors } from '../utils/theme';

const STROKE_RATIO = 0.085;
const FONT_RATIO = 0.33;

/** The score of a finished analysis, inside a ring of its band's color. */
export function ScoreRing({ analysis, size }) {
  const { color } = getScoreAppearance(analysis);
  const strokeWidth = size * STROKE_RATIO;
  const center = size / 2;
  const circle = { cx: center, cy: center, r: center - strokeWidth / 2, strokeWidth, fill: 'none' };
  const circumference = 2 * Math.PI * circle.r;
  return (
    <View style={{ width: size, height: size }}>
      <Svg width={size} height={size} style={StyleSheet.absoluteFill}>
        <Circle {...circle} stroke={colors.surfaceMuted} />
        <Circle
          {...circle}
          stroke={color}
          strokeLinecap="round"
          strokeDasharray={[(circumference * analysis.score) / MAX_SCORE, circumference]}
          transform={`rotate(-90 ${center} ${center})`}
        />
      </Svg>
      <AppText
        variant="bodyStrong"
        color={color}
        align="center"
        allowFontScaling={false}
        style={{ fontSize: size * FONT_RATIO, lineHeight: size }}
      >
        {analysis.score}
      </AppText>
    </View>
  );
}
