import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { useTheme } from '../../../components/theme/ThemeProvider';

const CARDS = [
  { hex: '#22519A', transform: 'translate(42 26) rotate(-16)' },
  { hex: '#16703F', transform: 'translate(66 10) rotate(-5)' },
  { hex: '#FBB81C', transform: 'translate(95 7) rotate(6)' },
  { hex: '#960C09', transform: 'translate(122 16) rotate(17)' },
];

// Drawn around the origin.
const BADGE_PATHS = {
  save: 'M0 -7v14M-6 1l6 6l6 -6',
  restore: 'M0 7v-14M-6 -1l6 -6l6 6',
  done: 'M-7 0l5 5l9 -10',
  failed: 'M0 -7v8M0 7v0.1',
};
const BADGE_COLOR_NAMES = { done: 'success', failed: 'danger' };

/** A box of color cards. `badge` is `save`, `restore`, `done` or `failed`. */
export function ArchiveIllustration({ badge }) {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={200} height={136} viewBox="0 0 200 136">
      {CARDS.map(({ hex, transform }) => (
        <G key={hex} transform={transform}>
          <Rect width={36} height={60} rx={8} fill={hex} />
          <Rect y={22} width={36} height={10} fill="#FFFFFF" opacity={0.86} />
        </G>
      ))}
      <Rect x={44} y={64} width={112} height={58} rx={12} fill={colors.text} />
      <Rect x={36} y={52} width={128} height={22} rx={8} fill={colors.text} />
      <Rect x={44} y={74} width={112} height={3} fill={colors.background} />
      <Rect x={84} y={88} width={32} height={8} rx={4} fill={colors.background} />
      <G transform="translate(154 110)">
        <Circle r={22} fill={colors.background} />
        <Circle r={18} fill={colors[BADGE_COLOR_NAMES[badge] ?? 'textMuted']} />
        <Path
          d={BADGE_PATHS[badge]}
          fill="none"
          stroke={colors.background}
          strokeWidth={2.8}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </G>
    </Svg>
  );
}
