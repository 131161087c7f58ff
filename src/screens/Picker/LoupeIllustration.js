import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { MEDIA_COLORS } from '../../components/theme/colors';

const WIDTH = 360;
const HEIGHT = 168;
const LENS = { x: 180, y: 84, radius: 46 };
const ROW_HEXES = [
  ['#4A0A0C', '#8A3A0A', '#8C6A12', '#12401F', '#0A2148', '#341048'],
  ['#9A1115', '#DB641B', '#E8AE22', '#1F7A38', '#22519A', '#66308C'],
  ['#D4574E', '#F4A063', '#F7DC85', '#7DBB73', '#6F9AD6', '#A987C6'],
];
const TILE = { width: WIDTH / ROW_HEXES[0].length, height: HEIGHT / ROW_HEXES.length };

function createHalfLensPath(sweepFlag) {
  const { x, y, radius } = LENS;
  return `M${x} ${y - radius}A${radius} ${radius} 0 0 ${sweepFlag} ${x} ${y + radius}Z`;
}

/** A loupe over a paint chart, its lens split into a sample and its match. */
export function LoupeIllustration() {
  return (
    <View aria-hidden style={styles.frame}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        {ROW_HEXES.map((hexes, rowIndex) =>
          hexes.map((hex, columnIndex) => (
            <Rect
              key={hex}
              x={columnIndex * TILE.width}
              y={rowIndex * TILE.height}
              width={TILE.width + 1}
              height={TILE.height + 1}
              fill={hex}
            />
          )),
        )}
        <Circle cx={LENS.x} cy={LENS.y + 3} r={LENS.radius + 7} fill={MEDIA_COLORS.outline} />
        <Path d={createHalfLensPath(0)} fill={ROW_HEXES[1][2]} />
        <Path d={createHalfLensPath(1)} fill={ROW_HEXES[1][3]} />
        <G fill="none" stroke={MEDIA_COLORS.foreground}>
          <Circle cx={LENS.x} cy={LENS.y} r={LENS.radius + 2} strokeWidth={6} />
          <Path
            d={`M${LENS.x - 6} ${LENS.y - 6}h12v12h-12zm6 0v-40m0 52v40m-6-46h-40m52 0h40`}
            strokeWidth={1.5}
          />
        </G>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ frame: { width: '100%', aspectRatio: WIDTH / HEIGHT } });
