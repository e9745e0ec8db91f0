import type { ReactElement } from 'react';
import type { StyleProp, TextStyle } from 'react-native';

import { Text } from '@/components/ui/Text';
import type { ColorName } from '@/constants/theme';

interface FigureProps {
  label: string;
  value: string;
  color?: ColorName;
  style?: StyleProp<TextStyle>;
}

/** A label with its value on one line. */
export function Figure({ label, value, color, style }: FigureProps): ReactElement {
  return (
    <Text variant="metadata" color="textSecondary" style={style}>
      {label}{' '}
      <Text variant="metadataStrong" color={color}>
        {value}
      </Text>
    </Text>
  );
}
