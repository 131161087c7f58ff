import Svg, { Circle, Path, Rect } from 'react-native-svg';

/** The drawing of assets/icon/icon.svg, with rounded corners. */
export function AppIcon() {
  return (
    <Svg aria-hidden width={84} height={84} viewBox="0 0 108 108">
      <Rect x={0.5} y={0.5} width={107} height={107} rx={24} fill="#121212" stroke="#343434" />
      <Circle cx={49} cy={49} r={23} fill="#D8392B" />
      <Path d="M49,26a23,23 0 0,1 0,46Z" fill="#F2A33A" />
      <Circle cx={49} cy={49} r={25} fill="none" stroke="#FFFFFF" strokeWidth={7} />
      <Path d="M69,69L82,82" stroke="#FFFFFF" strokeWidth={9} strokeLinecap="round" />
    </Svg>
  );
}
