import Svg, { G, Path, Rect } from 'react-native-svg';
import { useTheme } from '../../components/theme/ThemeProvider';

const ROWS = [
  { hex: '#960C09', textWidth: 64 },
  { hex: '#FBB81C', textWidth: 46 },
  { hex: '#22519A', textWidth: 58 },
];
const ROW_PITCH = 32;

/** A sheet of paints, each with a tick. */
export function ListIllustration() {
  const { colors } = useTheme();
  const sheet = { width: 152, height: 108, rx: 16 };
  return (
    <Svg aria-hidden width={200} height={136} viewBox="0 0 200 136">
      <Rect {...sheet} transform="translate(18 22) rotate(-6)" fill={colors.border} />
      <Rect {...sheet} x={28} y={12} fill={colors.surface} stroke={colors.border} />
      {ROWS.map(({ hex, textWidth }, index) => (
        <G key={hex} transform={`translate(40 ${22 + index * ROW_PITCH})`}>
          <Rect width={24} height={24} rx={7} fill={hex} />
          <Rect x={33} y={4} width={textWidth} height={6} rx={3} fill={colors.text} />
          <Rect x={33} y={15} width={30} height={5} rx={2.5} fill={colors.border} />
          <Path
            d="M112 12l5 5l9 -10"
            fill="none"
            stroke={colors.success}
            strokeWidth={2.6}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </G>
      ))}
    </Svg>
  );
}
