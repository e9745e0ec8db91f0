import { useEffect, useState } from 'react';

import { useAppContext } from './useAppContext';

export function useIsConnected(): boolean {
  const { network } = useAppContext();
  const [isConnected, setIsConnected] = useState(true);
  useEffect(() => network.subscribe(setIsConnected), [network]);
  return isConnected;
}
