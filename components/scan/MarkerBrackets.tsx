import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { type SharedValue, useAnimatedProps } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '@/hooks/useTheme';

const AnimatedPath = Animated.createAnimatedComponent(Path);

/** Keeps the brackets outside the corner squares. */
const OUTSET_RATIO = 1.12;
const RESTING_ARM_LENGTH = 28;
const CORNER_RADIUS = 10;

interface MarkerBracketsProps {
  /** x and y of four corners, clockwise, in points of the view. */
  coordinates: SharedValue<number[]>;
  /** 0 to 1. At 1 the brackets join into an outline. */
  lockProgress: SharedValue<number>;
}

function traceBrackets(coordinates: number[], lockProgress: number): string {
  'worklet';
  const centerX = (coordinates[0] + coordinates[2] + coordinates[4] + coordinates[6]) / 4;
  const centerY = (coordinates[1] + coordinates[3] + coordinates[5] + coordinates[7]) / 4;
  const corners = [0, 2, 4, 6].map((offset) => ({
    x: centerX + (coordinates[offset] - centerX) * OUTSET_RATIO,
    y: centerY + (coordinates[offset + 1] - centerY) * OUTSET_RATIO,
  }));
  const brackets = corners.map(({ x, y }, index) => {
    const [before, after] = [corners[(index + 3) % 4], corners[(index + 1) % 4]].map((neighbor) => {
      const edgeLength = Math.max(1, Math.hypot(neighbor.x - x, neighbor.y - y));
      const armLength = RESTING_ARM_LENGTH + (edgeLength / 2 - RESTING_ARM_LENGTH) * lockProgress;
      const [curveEnd, armEnd] = [CORNER_RADIUS, armLength].map(
        (length) =>
          `${x + ((neighbor.x - x) * length) / edgeLength} ${y + ((neighbor.y - y) * length) / edgeLength}`,
      );
      return { curveEnd, armEnd };
    });
    return `M${before.armEnd}L${before.curveEnd}Q${x} ${y} ${after.curveEnd}L${after.armEnd}`;
  });
  return brackets.join('');
}

/** Four corner brackets, whose arms grow along the sheet's edges with the lock. */
export function MarkerBrackets({ coordinates, lockProgress }: MarkerBracketsProps): ReactElement {
  const { colors } = useTheme();
  const pathProps = useAnimatedProps(() => ({ d: traceBrackets(coordinates.get(), lockProgress.get()) }));
  return (
    <Svg aria-hidden width="100%" height="100%" style={styles.overlay}>
      <AnimatedPath
        animatedProps={pathProps}
        fill="none"
        stroke={colors.accent}
        strokeWidth={4}
        strokeLinecap="round"
      />
    </Svg>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute' },
});
