import Svg, { G, Path, Rect } from 'react-native-svg';
import { useTheme } from '../../components/theme/ThemeProvider';

const CAP_PATH = 'M17 2h4l3 17h4a1 1 0 0 1 1 1v13H9V20a1 1 0 0 1 1-1h4z';
const BODY = { y: 36, width: 38, height: 59, rx: 9 };
const BOTTLE_HEXES = ['#960C09', '#FBB81C', null, null];
const BOTTLE_PITCH = 52;

/** Two dropper bottles and two empty outlines on a shelf. */
export function EmptyInventoryIllustration() {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={232} height={112} viewBox="0 0 232 112">
      {BOTTLE_HEXES.map((hex, index) => (
        <G key={index} transform={`translate(${19 + index * BOTTLE_PITCH} 0)`}>
          {hex ? (
            <>
              <Path d={CAP_PATH} fill={colors.text} />
              <Rect {...BODY} fill={hex} />
              <Rect y={54} width={BODY.width} height={22} fill="#FFFFFF" opacity={0.86} />
            </>
          ) : (
            <G fill="none" stroke={colors.textMuted} strokeWidth={1.3} strokeDasharray="4 4">
              <Path d={CAP_PATH} />
              <Rect {...BODY} />
            </G>
          )}
        </G>
      ))}
      <Rect y={96} width={232} height={4} rx={1} fill={colors.text} />
    </Svg>
  );
}
