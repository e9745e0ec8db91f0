import type { ReactElement } from 'react';

import { ErrorBoundary } from '@/components/recovery/ErrorBoundary';
import { RecoveryView } from '@/components/recovery/RecoveryView';
import { ToastHost } from '@/components/ui/ToastHost';
import { AppContextProvider } from '@/hooks/useAppContext';
import { type DatabaseOpening, useDatabaseOpening } from '@/hooks/useDatabaseOpening';
import { classifyFailure } from '@/services/database/classifyFailure';
import { DEFAULT_SETTINGS, getSettings } from '@/services/settings/settings';
import type { Dependencies } from '@/types/dependencies';
import type { Settings } from '@/types/settings';

import { AppContent } from './AppContent';
import { Appearance } from './Appearance';

interface LaunchProps {
  dependencies: Dependencies;
  isRetry: boolean;
  onRetry(): void;
}

function getRecoverySettings(opening: DatabaseOpening): Settings {
  try {
    return opening.status === 'open' ? getSettings(opening.context.database) : DEFAULT_SETTINGS;
  } catch {
    // The settings may be the very thing that failed.
    return DEFAULT_SETTINGS;
  }
}

/** One attempt to run the app. Whatever stops it leads to the recovery screen, and leaves the files as they are. */
export function Launch({ dependencies, isRetry, onRetry }: LaunchProps): ReactElement {
  const opening = useDatabaseOpening(dependencies);

  const renderRecovery = (error: unknown): ReactElement => (
    <Appearance
      settings={getRecoverySettings(opening)}
      deviceLanguageCodes={dependencies.deviceLanguageCodes}
    >
      <RecoveryView
        kind={classifyFailure(error)}
        hasRetryFailed={isRetry && opening.status === 'unopened'}
        onRetry={onRetry}
        shareDatabaseFile={() => dependencies.databaseFile.share()}
      />
      <ToastHost />
    </Appearance>
  );

  if (opening.status !== 'open') return renderRecovery(opening.error);
  return (
    <ErrorBoundary renderFallback={renderRecovery}>
      <AppContextProvider value={opening.context}>
        <AppContent />
      </AppContextProvider>
    </ErrorBoundary>
  );
}
