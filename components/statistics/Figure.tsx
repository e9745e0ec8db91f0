import type { ReactElement } from 'react';

import { Text } from '@/components/ui/Text';
import type { ColorName } from '@/constants/theme';

interface FigureProps {
  label: string;
  value: string;
  color?: ColorName;
}

/** A label with its value on one line. */
export function Figure({ label, value, color }: FigureProps): ReactElement {
  return (
    <Text variant="metadata" color="textSecondary">
      {label}{' '}
      <Text variant="metadataStrong" color={color}>
        {value}
      </Text>
    </Text>
  );
}
