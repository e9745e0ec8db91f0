import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';

export interface DiscardGuard {
  isAsking: boolean;
  discard(): void;
  keepEditing(): void;
  /** Call it after a save, before navigating away. */
  allowLeaving(): void;
}

/** Holds back the back button, Android's back key and the swipe gesture while hasChanges. Render DiscardDialog with it. */
export function useDiscardGuard(hasChanges: boolean): DiscardGuard {
  const navigation = useNavigation();
  const [heldAction, setHeldAction] = useState<NavigationAction | null>(null);
  const isLeavingAllowedRef = useRef(false);

  usePreventRemove(hasChanges, ({ data }) => {
    if (isLeavingAllowedRef.current) navigation.dispatch(data.action);
    else setHeldAction(data.action);
  });

  return {
    isAsking: heldAction !== null,
    discard() {
      setHeldAction(null);
      if (heldAction) navigation.dispatch(heldAction);
    },
    keepEditing: () => setHeldAction(null),
    allowLeaving() {
      isLeavingAllowedRef.current = true;
    },
  };
}
