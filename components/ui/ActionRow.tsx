import type { ReactElement } from 'react';

import { Icon } from './Icon';
import { RowContent, type RowContentProps } from './RowContent';
import { Touchable } from './Touchable';

interface ActionRowProps extends RowContentProps {
  onPress(): void;
  /** Set it, true or false, to make the row one choice of several. */
  isSelected?: boolean;
}

export function ActionRow({ onPress, isSelected, trailing, ...contentProps }: ActionRowProps): ReactElement {
  const isChoice = isSelected !== undefined;
  const indicator = isChoice ? (
    <Icon
      name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
      color={isSelected ? 'primary' : 'outline'}
    />
  ) : (
    <Icon name="chevron-forward" size={18} color="outline" />
  );
  return (
    <Touchable role={isChoice ? 'radio' : 'button'} aria-checked={isSelected} onPress={() => onPress()}>
      <RowContent {...contentProps} trailing={trailing ?? indicator} />
    </Touchable>
  );
}
