import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Line, Polygon, Polyline, Text as SvgText } from 'react-native-svg';

import { TYPOGRAPHY } from '@/constants/theme';
import { useLocale } from '@/hooks/useLocale';
import { useTheme } from '@/hooks/useTheme';

const HEIGHT = 140;
const PADDING = 8;
const AXIS_WIDTH = 28;
const MAX_SCORE = 100;
const GRID_SCORES = [0, 50, MAX_SCORE];
const MARKER_RADIUS = 4;
const MIN_MARKER_SPACING = 12;

function computeY(score: number): number {
  return PADDING + (HEIGHT - 2 * PADDING) * (1 - score / MAX_SCORE);
}

/** Draws two or more scores, oldest first and evenly spaced, on a fixed scale of 0 to 100. */
export function ScoreChart({ scoresHundredths }: { scoresHundredths: number[] }): ReactElement {
  const { colors } = useTheme();
  const { formatScore } = useLocale();
  const [width, setWidth] = useState(0);
  const left = AXIS_WIDTH + PADDING;
  const right = width - PADDING;
  const spacing = (right - left) / (scoresHundredths.length - 1);
  const points = scoresHundredths.map((score, index) => ({
    x: left + index * spacing,
    y: computeY(score / 100),
  }));
  const linePoints = points.map(({ x, y }) => `${x},${y}`).join(' ');

  return (
    <View
      accessible
      role="img"
      aria-label={scoresHundredths.map(formatScore).join('; ')}
      style={{ height: HEIGHT }}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {width > 0 && (
        <Svg width={width} height={HEIGHT}>
          {GRID_SCORES.map((score) => (
            <G key={score}>
              <Line
                x1={AXIS_WIDTH}
                x2={width}
                y1={computeY(score)}
                y2={computeY(score)}
                stroke={colors.border}
              />
              <SvgText
                x={AXIS_WIDTH - 6}
                y={computeY(score) + 4}
                textAnchor="end"
                fontFamily={TYPOGRAPHY.caption.fontFamily}
                fontSize={TYPOGRAPHY.caption.fontSize}
                fill={colors.textSecondary}
              >
                {String(score)}
              </SvgText>
            </G>
          ))}
          <Polygon
            points={`${left},${computeY(0)} ${linePoints} ${right},${computeY(0)}`}
            fill={colors.accent}
            fillOpacity={0.12}
          />
          <Polyline
            points={linePoints}
            fill="none"
            stroke={colors.primary}
            strokeWidth={2.5}
            strokeLinejoin="round"
          />
          {spacing >= MIN_MARKER_SPACING &&
            points.map(({ x, y }) => (
              <Circle
                key={x}
                cx={x}
                cy={y}
                r={MARKER_RADIUS}
                fill={colors.surface}
                stroke={colors.primary}
                strokeWidth={2}
              />
            ))}
        </Svg>
      )}
    </View>
  );
}
