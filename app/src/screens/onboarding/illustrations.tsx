import type { PropsWithChildren, ReactNode } from 'react';
import Svg, { Circle, G, Path, Rect, Text as SvgText } from 'react-native-svg';
import { fonts, useTheme, type Tone } from '../../theme';

const ROUND_LINE = { fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' } as const;

function Scene({ children }: PropsWithChildren): ReactNode {
  const { colors } = useTheme();
  return (
    <Svg width="100%" height="100%" viewBox="0 0 300 300">
      <Circle cx={150} cy={150} r={148} fill={colors.primary} fillOpacity={0.05} />
      <Circle cx={150} cy={150} r={118} fill={colors.primary} fillOpacity={0.07} />
      {children}
    </Svg>
  );
}

interface TagProps {
  x: number;
  y: number;
  tone: Tone;
  label: string;
}

function Tag({ x, y, tone, label }: TagProps): ReactNode {
  const { background, foreground } = useTheme().fill(tone);
  const width = label.length * 7 + 24;
  return (
    <G>
      <Rect x={x - width / 2} y={y - 15} width={width} height={30} rx={15} fill={background} />
      <SvgText
        x={x}
        y={y + 4.5}
        textAnchor="middle"
        fontFamily={fonts.bold}
        fontSize={12.5}
        fill={foreground}
      >
        {label}
      </SvgText>
    </G>
  );
}

function Panel(): ReactNode {
  const { card, border } = useTheme().colors;
  return (
    <Rect
      x={30}
      y={72}
      width={240}
      height={160}
      rx={18}
      fill={card}
      stroke={border}
      strokeWidth={2}
    />
  );
}

const ROOMS = [
  { x: 72, y: 124, tone: 'cooling', label: '17°' },
  { x: 154, y: 124, tone: 'heating', label: '23°' },
  { x: 72, y: 184, tone: 'party', label: '21°' },
  { x: 154, y: 184, tone: 'primary', label: '19°' },
] as const;

export function RoomsIllustration(): ReactNode {
  const { colors, tint } = useTheme();
  return (
    <Scene>
      <Rect x={196} y={52} width={20} height={44} rx={4} fill={tint('primary', 0.5)} />
      <Path
        d="M60 112L150 48L240 112V232q0 16 -16 16H76q-16 0 -16 -16Z"
        fill={colors.card}
        stroke={colors.border}
        strokeWidth={2}
      />
      <Path d="M44 121L150 45L256 121" stroke={colors.primary} strokeWidth={11} {...ROUND_LINE} />
      <Path
        d="M126 96q6 -7 12 0t12 0t12 0t12 0"
        stroke={colors.primary}
        strokeWidth={4.5}
        {...ROUND_LINE}
      />
      {ROOMS.map(({ x, y, tone, label }) => (
        <G key={label}>
          <Rect x={x} y={y} width={74} height={52} rx={10} fill={tint(tone, 0.13)} />
          <SvgText
            x={x + 39}
            y={y + 34}
            textAnchor="middle"
            fontFamily={fonts.heavy}
            fontSize={23}
            fill={colors[tone]}
          >
            {label}
          </SvgText>
        </G>
      ))}
    </Scene>
  );
}

export function DayIllustration(): ReactNode {
  const { colors, tint } = useTheme();
  const warmth = 'M48 168C70 168 68 112 90 112S112 166 146 166S172 106 200 106S232 112 252 150';
  return (
    <Scene>
      <Panel />
      <Path d={`${warmth}V184H48Z`} fill={tint('primary', 0.12)} />
      <Path d={warmth} stroke={colors.primary} strokeWidth={4.5} {...ROUND_LINE} />
      <Rect x={48} y={194} width={204} height={22} rx={7} fill={tint('primary', 0.14)} />
      <Rect x={76} y={194} width={34} height={22} rx={7} fill={colors.primary} />
      <Rect x={182} y={194} width={54} height={22} rx={7} fill={colors.primary} />
      <Path
        d="M90 84V104"
        stroke={colors.primary}
        strokeWidth={2}
        strokeDasharray={[2, 5]}
        {...ROUND_LINE}
      />
      <Circle cx={90} cy={112} r={7} fill={colors.card} stroke={colors.primary} strokeWidth={4} />
      <Tag x={90} y={68} tone="primary" label="Warm by 06:30" />
      <Tag x={196} y={242} tone="window" label="Paused while airing" />
    </Scene>
  );
}

/** Each day's heating without and with a schedule, as bar heights. */
const DAYS = [
  [96, 88],
  [112, 98],
  [104, 86],
  [116, 90],
  [98, 72],
  [106, 76],
  [92, 62],
] as const;

export function SavingsIllustration(): ReactNode {
  const { colors, tint } = useTheme();
  return (
    <Scene>
      <Panel />
      {DAYS.flatMap((heights, day) =>
        heights.map((height, layer) => (
          <Rect
            key={`${day}-${layer}`}
            x={50 + day * 30}
            y={214 - height}
            width={20}
            height={height}
            rx={6}
            fill={tint('primary', layer === 0 ? 0.22 : 1)}
          />
        )),
      )}
      <Circle cx={244} cy={72} r={30} fill={colors.success} stroke={colors.card} strokeWidth={4} />
      <Path
        d="M235 80C228 66 242 60 257 59C258 76 249 88 235 80ZM231 86Q237 76 246 71"
        stroke={colors.onPrimary}
        strokeWidth={3}
        {...ROUND_LINE}
      />
      <Tag x={110} y={242} tone="primary" label="From your readings" />
    </Scene>
  );
}
