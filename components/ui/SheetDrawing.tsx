import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Rect } from 'react-native-svg';

import { RADIUS, type Tone, TONES } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { Disc } from './Disc';
import type { IconName } from './Icon';

const MARKER_POSITIONS = [47, 98].flatMap((x) => [26, 97].map((y) => ({ x, y })));
const FILLED_COLUMN_BY_ROW = [1, 0, 2, 1];
const BUBBLES = FILLED_COLUMN_BY_ROW.flatMap((filledColumn, row) =>
  [0, 1, 2].map((column) => ({ x: 62 + column * 14, y: 45 + row * 13.5, isFilled: column === filledColumn })),
);

/** A tilted answer sheet with icon on its corner. */
export function SheetDrawing({ icon, tone = 'primary' }: { icon: IconName; tone?: Tone }): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];
  return (
    <View aria-hidden style={styles.drawing}>
      <Svg width={152} height={132}>
        <Circle cx={76} cy={66} r={62} fill={colors[background]} />
        <G transform="rotate(-7 76 66)">
          <Rect
            x={39}
            y={18}
            width={74}
            height={94}
            rx={9}
            fill={colors.surface}
            stroke={colors.border}
            strokeWidth={1.5}
          />
          {MARKER_POSITIONS.map(({ x, y }) => (
            <Rect key={`${x},${y}`} x={x} y={y} width={7} height={7} rx={1} fill={colors.text} />
          ))}
          {BUBBLES.map(({ x, y, isFilled }) => (
            <Circle
              key={`${x},${y}`}
              cx={x}
              cy={y}
              r={4.2}
              fill={isFilled ? colors[foreground] : 'none'}
              stroke={isFilled ? colors[foreground] : colors.outline}
            />
          ))}
        </G>
      </Svg>
      <View style={[styles.badge, { borderColor: colors.surface, backgroundColor: colors.surface }]}>
        <Disc icon={icon} tone={tone} size={42} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  drawing: { marginBottom: 8 },
  badge: { position: 'absolute', right: 0, bottom: 0, borderWidth: 3, borderRadius: RADIUS.pill },
});
