import { Circle, G, Rect, Svg } from 'react-native-svg';
import { useTheme } from '../../../components/theme/ThemeProvider';

const CARDS = [
  { angle: -38, hexes: ['#3A77C2', '#1F4E96', '#0B2257'] },
  { angle: -12, hexes: ['#5FB04A', '#22802F', '#0E4A22'] },
  { angle: 14, hexes: ['#FBC53A', '#F08A24', '#B8541A'] },
  { angle: 40, hexes: ['#E0432F', '#B01712', '#650A08'] },
];

/** The drawing of the empty project states: a fan of paint swatch cards. */
export function SwatchFan({ scale = 1 }) {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={176 * scale} height={124 * scale} viewBox="0 0 176 124">
      {CARDS.map(({ angle, hexes }) => (
        <G key={angle} transform={`rotate(${angle} 88 102)`}>
          <Rect
            x={70}
            y={4}
            width={36}
            height={112}
            rx={9}
            fill={colors.surfaceSelected}
            stroke={colors.hairline}
          />
          {hexes.map((hex, index) => (
            <Rect key={hex} x={74} y={8 + index * 25} width={28} height={23} rx={5} fill={hex} />
          ))}
        </G>
      ))}
      <Circle cx={88} cy={102} r={4} fill={colors.textMuted} />
    </Svg>
  );
}
