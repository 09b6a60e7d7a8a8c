import Svg, {Circle, Path} from 'react-native-svg';

/** The Lastspan mark: a pole, the drop cable and a house. Drawn for dark backgrounds. */
export function Logo({size}: {size: number}) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 84 84">
      <Path
        d="M15 8v67M5 18h20M15 19c9 15 25 22 44 22M42 75V56l17-15 17 15v19z"
        fill="none"
        stroke="#FFFFFF"
        strokeWidth={5.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Circle cx={59} cy={41} r={7} fill="#FDE68A" />
    </Svg>
  );
}
