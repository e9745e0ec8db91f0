import { createContext, useContext, useEffect, useMemo } from 'react';

import { createFeedbackSender, type FeedbackSender } from '@/services/feedback/createFeedbackSender';

import { useAppContext } from './useAppContext';

const Context = createContext<FeedbackSender | null>(null);

export const FeedbackSenderProvider = Context.Provider;

/** Creates the app's one sender, and runs it at launch and on each reconnection. */
export function useFeedbackDelivery(): FeedbackSender {
  const context = useAppContext();
  const sendFeedback = useMemo(() => createFeedbackSender(context), [context]);
  useEffect(
    () =>
      context.network.subscribe((isConnected) => {
        if (isConnected) void sendFeedback();
      }),
    [context, sendFeedback],
  );
  return sendFeedback;
}

export function useFeedbackSender(): FeedbackSender {
  const sendFeedback = useContext(Context);
  if (!sendFeedback) throw new Error('useFeedbackSender was called outside FeedbackSenderProvider');
  return sendFeedback;
}
