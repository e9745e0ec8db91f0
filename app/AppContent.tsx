import type { ReactElement } from 'react';

import { ToastHost } from '@/components/ui/ToastHost';
import { useAppContext } from '@/hooks/useAppContext';
import { FeedbackSenderProvider, useFeedbackDelivery } from '@/hooks/useFeedbackDelivery';
import { usePictureCleanup } from '@/hooks/usePictureCleanup';
import { useQuery } from '@/hooks/useQuery';
import { useSupporterRestore } from '@/hooks/useSupporterRestore';
import { getSettings } from '@/services/settings/settings';

import { Appearance } from './Appearance';
import { StackNavigator } from './StackNavigator';

// One element for every render, so that a commit does not render the navigators again.
const NAVIGATION = (
  <>
    <StackNavigator />
    <ToastHost />
  </>
);

/** The app once its database is open. */
export function AppContent(): ReactElement {
  const { deviceLanguageCodes } = useAppContext();
  const settings = useQuery(getSettings);
  const sendFeedback = useFeedbackDelivery();
  usePictureCleanup();
  useSupporterRestore();
  return (
    <Appearance settings={settings} deviceLanguageCodes={deviceLanguageCodes}>
      <FeedbackSenderProvider value={sendFeedback}>{NAVIGATION}</FeedbackSenderProvider>
    </Appearance>
  );
}
