import { createContext, useContext } from 'react';

import type { AppContext } from '@/types/dependencies';

const Context = createContext<AppContext | null>(null);

export const AppContextProvider = Context.Provider;

export function useAppContext(): AppContext {
  const appContext = useContext(Context);
  if (!appContext) throw new Error('useAppContext was called outside AppContextProvider');
  return appContext;
}
