import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { type ColorName, FIXED_SHAPE_MAX_FONT_SCALE } from '@/constants/theme';
import { useLocale } from '@/hooks/useLocale';

interface DistributionBarProps {
  label: string;
  count: number;
  /** The share of all sheets, 0 to 1. */
  ratio: number;
  /** The bar's length, 0 to 1. Defaults to ratio. */
  barRatio?: number;
  color: ColorName;
  /** Marks an option that the key accepts. */
  isAccepted?: boolean;
}

export function DistributionBar({
  label,
  count,
  ratio,
  barRatio = ratio,
  color,
  isAccepted,
}: DistributionBarProps): ReactElement {
  const { t, formatPercent } = useLocale();
  const spokenLabel = isAccepted ? `${label}, ${t('statistics.frequency.accepted')}` : label;
  const plainColor = count > 0 ? 'text' : 'textSecondary';
  const textProps = {
    variant: isAccepted ? 'metadataStrong' : 'metadata',
    color: isAccepted ? 'primary' : plainColor,
    maxFontSizeMultiplier: FIXED_SHAPE_MAX_FONT_SCALE,
  } as const;
  return (
    <Row accessible role="img" aria-label={`${spokenLabel}: ${count}, ${formatPercent(ratio)}`}>
      <Row style={styles.label}>
        <Text {...textProps}>{label}</Text>
        {isAccepted && <Icon name="checkmark-circle" size={16} color="primary" />}
      </Row>
      <View style={styles.bar}>
        <ProgressBar ratio={barRatio} color={color} height={8} />
      </View>
      <Text {...textProps} isTabular style={styles.count}>
        {count}
      </Text>
      <Text {...textProps} isTabular style={styles.percentage}>
        {formatPercent(ratio)}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  label: { minWidth: 64, gap: 4 },
  bar: { flex: 1 },
  count: { minWidth: 24, textAlign: 'right' },
  percentage: { minWidth: 40, textAlign: 'right' },
});
