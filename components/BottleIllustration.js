import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { colors } from '../utils/theme';

const LEAF_COLOR = '#C5D7CA';

export function BottleIllustration({ size, style }) {
  return (
    <View aria-hidden style={style}>
      <Svg width={size} height={size} viewBox="0 0 200 200">
        <Circle cx={100} cy={100} r={100} fill={colors.primaryBackground} />
        <Path d="M66 172C40 170 27 154 27 132c24 2 39 17 39 40Z" fill={LEAF_COLOR} />
        <Path d="M135 171c-1-31 15-52 45-57 2 32-14 53-45 57Z" fill={LEAF_COLOR} />
        <Path d="M90 45V26a10 10 0 0 1 20 0v19Z" fill={colors.primaryText} />
        <Rect x={83} y={43} width={34} height={24} rx={5} fill={colors.primaryAccent} />
        <Rect
          x={64}
          y={62}
          width={72}
          height={112}
          rx={17}
          fill={colors.surface}
          stroke={colors.primaryBorder}
          strokeWidth={2}
        />
        <Path
          d="M155 32c6 8 11 14 11 21a11 11 0 0 1-22 0c0-7 5-13 11-21Z"
          fill={colors.primaryAccent}
        />
        <G fill="none" strokeWidth={3.5} strokeLinecap="round">
          <Path d="M78 108h44M78 120h17M78 132h44M78 144h28" stroke={colors.border} />
          <Path d="M101 120h21" stroke={colors.primaryAccent} />
          <Path
            d="M78 96h24M48 96V86a8 8 0 0 1 8-8h2M152 96V86a8 8 0 0 0-8-8h-2M48 143v10a8 8 0 0 0 8 8h2M152 143v10a8 8 0 0 1-8 8h-2"
            stroke={colors.primary}
          />
        </G>
      </Svg>
    </View>
  );
}
