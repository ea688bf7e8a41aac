import { memo, type ReactNode } from 'react';
import Svg, { G, Path } from 'react-native-svg';
import { useTheme } from '../../../theme';

// An invented town, in metres from its centre.
const REACH = 20_000;

/** Lines both ways, at uneven distances of about `spacing`. */
function streets(spacing: number, reach: number): string {
  const count = Math.floor(reach / spacing);
  return Array.from({ length: 2 * count + 1 }, (_, index) => {
    const line = index - count;
    const x = Math.round((line + 0.4 + 0.25 * Math.sin(line * 2.3)) * spacing * 1.3);
    const y = Math.round((line + 0.3 + 0.22 * Math.sin(line * 1.7)) * spacing);
    return `M${x} ${-reach}V${reach}M${-reach} ${y}H${reach}`;
  }).join('');
}

const LANES = streets(150, 6000);
const ROADS = streets(900, REACH);
const AVENUES =
  'M-20000 -6200Q-5000 -3400 -900 -330T6000 2900T20000 9000' +
  'M5200 -9000Q1500 -2500 560 -200T-1900 9000' +
  'M-5200 300C-5400 -3200 -2200 -4500 700 -4300S5900 -2600 5700 600S2600 4600 -300 4400S-5000 3300 -5200 300';
const RIVER =
  'M-20000 2600C-13000 -900 -10000 4200 -6200 2000S-3200 300 -1900 760S-700 330 -150 520' +
  'S700 760 1300 330S2600 -1500 4300 -1100S7400 -4300 11000 -3000S16000 -1000 20000 -4200';
const PARKS =
  'M-560 -560h440v270h-440zM640 -60h330v200h-330zM-2500 -1500l900 -150l350 650l-1000 350z' +
  'M1100 1150l1100 -250l400 900l-1300 300zM-9500 -4500q2500 -2200 3500 300t-1500 3200t-2000 -3500' +
  'M6800 1500q2600 -1500 3600 900t-1400 3000t-2200 -3900M-1500 -6600q2300 -800 2600 700t-1700 1200t-900 -1900';
/** Any farther out, the lanes would run together. */
const LANES_UP_TO_METRES_PER_POINT = 20;

interface TownSketchProps {
  width: number;
  height: number;
  metresPerPoint: number;
}

export const TownSketch = memo(function TownSketch({
  width,
  height,
  metresPerPoint,
}: TownSketchProps): ReactNode {
  const { colors, scheme, tint } = useTheme();
  const [across, down] = [width * metresPerPoint, height * metresPerPoint];
  const paving = scheme === 'light' ? colors.card : tint('muted', 0.26);
  // As on any map, lines shrink more slowly than the land.
  const lane = 7 * Math.sqrt(metresPerPoint);
  return (
    <Svg width={width} height={height} viewBox={`${-across / 2} ${-down / 2} ${across} ${down}`}>
      <G transform="rotate(-12)" fill="none" strokeLinejoin="round">
        {metresPerPoint < LANES_UP_TO_METRES_PER_POINT && (
          <Path d={LANES} stroke={paving} strokeWidth={lane} />
        )}
        <Path d={PARKS} fill={tint('home', 0.2)} stroke={tint('home', 0.2)} strokeWidth={50} />
        <Path d={RIVER} stroke={tint('holiday', 0.24)} strokeWidth={lane * 5} />
        <Path d={ROADS} stroke={paving} strokeWidth={lane * 1.7} />
        <Path d={AVENUES} stroke={tint('warning', 0.22)} strokeWidth={lane * 2.4} />
      </G>
    </Svg>
  );
});
