import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle, G, Line, Rect, Text } from 'react-native-svg';

import { usePalette } from '@/hooks/use-palette';
import { FONTS } from '@/lib/palette';

const WIDTH = 320;
const HEIGHT = 208;

/** Where each figure is printed, and whether it is one to record. */
export const PLATE_MARKS = [
  { name: 'current', wanted: true, x: 126, y: 50, width: 84, height: 44, size: 30 },
  { name: 'voltage', wanted: true, x: 126, y: 104, width: 160, height: 28, size: 18 },
  { name: 'frame', wanted: false, x: 226, y: 58, width: 60, height: 28, size: 15 },
  { name: 'leakage', wanted: false, x: 126, y: 142, width: 72, height: 24, size: 15 },
  { name: 'breaking', wanted: false, x: 214, y: 142, width: 72, height: 24, size: 15 },
] as const;

const TERMINALS = [80, 160, 240].flatMap((x) => [
  { x, y: 18 },
  { x, y: 190 },
]);

/** A moulded-case breaker seen from the front, with the figures of its plate numbered. */
export function PlateDrawing(): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <View
      accessible
      role="img"
      aria-label={t('specs.plate.drawing')}
      className="w-full max-w-sm self-center"
      style={{ aspectRatio: WIDTH / HEIGHT }}
    >
      <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        <Rect
          x={2}
          y={2}
          width={316}
          height={204}
          rx={12}
          fill={palette.sunken}
          stroke={palette.outline}
          strokeWidth={2}
        />
        {TERMINALS.map(({ x, y }) => (
          <G key={`${x} ${y}`} stroke={palette.outline} strokeWidth={2}>
            <Circle cx={x} cy={y} r={9} fill={palette.card} />
            <Line x1={x - 4} y1={y + 4} x2={x + 4} y2={y - 4} />
          </G>
        ))}
        <Rect
          x={28}
          y={50}
          width={56}
          height={108}
          rx={8}
          fill={palette.card}
          stroke={palette.outline}
          strokeWidth={2}
        />
        <Rect x={36} y={58} width={40} height={50} rx={5} fill={palette.primary} />
        <Line x1={44} y1={72} x2={68} y2={72} stroke={palette.card} strokeWidth={3} strokeLinecap="round" />
        <Rect x={108} y={35} width={196} height={139} rx={6} fill={palette.card} stroke={palette.outline} />
        {PLATE_MARKS.map(({ name, wanted, x, y, width, height, size }) => {
          const colour = wanted ? palette.success : palette.muted;
          return (
            <G key={name}>
              <Rect
                x={x}
                y={y}
                width={width}
                height={height}
                rx={5}
                fill={wanted ? palette['success-soft'] : 'none'}
                stroke={colour}
                strokeWidth={wanted ? 2.5 : 1}
                strokeDasharray={wanted ? undefined : '3 3'}
              />
              <Text
                x={x + width / 2}
                y={y + height / 2 + size * 0.36}
                textAnchor="middle"
                fontFamily={FONTS.strong}
                fontSize={size}
                fill={wanted ? palette.ink : colour}
              >
                {t(`specs.plate.marks.${name}.print`)}
              </Text>
              <Circle cx={x} cy={y + 2} r={9} fill={colour} />
              <Text x={x} y={y + 6} textAnchor="middle" fontFamily={FONTS.strong} fontSize={12} fill={palette.card}>
                {t(`specs.plate.marks.${name}.number`)}
              </Text>
            </G>
          );
        })}
      </Svg>
    </View>
  );
}
