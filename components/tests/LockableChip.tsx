import type { ReactElement } from 'react';

import { Chip } from '@/components/ui/Chip';

interface LockableChipProps {
  label: string;
  accessibilityLabel?: string;
  isSelected: boolean;
  isLocked: boolean;
  onPress(): void;
}

/** A checkbox chip that results can lock in its selected state. */
export function LockableChip({ isLocked, ...chipProps }: LockableChipProps): ReactElement {
  return (
    <Chip role="checkbox" icon={isLocked ? 'lock-closed' : undefined} isDisabled={isLocked} {...chipProps} />
  );
}
