import type { ReactElement } from 'react';

import { Disc } from './Disc';

export function InitialsDisc({ name, size }: { name: string; size?: number }): ReactElement {
  const initials = name.split(' ').map((word) => Array.from(word)[0]);
  return (
    <Disc
      text={initials.length > 1 ? initials[0] + initials[initials.length - 1] : initials[0]}
      size={size}
    />
  );
}
