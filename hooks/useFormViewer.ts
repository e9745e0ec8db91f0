import { useEffect, useEffectEvent, useState } from 'react';

import { StorageFullError } from '@/services/database/errors';
import { DownloadError } from '@/services/forms/downloadPdf';

import type { BlankForm, FormSource } from './useBlankForm';

export type ViewerFailureReason = 'noConnection' | 'storageFull' | 'unreadable';

interface ViewerState {
  pdfBytes: Uint8Array | null;
  isRendered: boolean;
  failureReason: ViewerFailureReason | null;
}

interface FormViewer extends ViewerState {
  reload(source: FormSource): void;
  handleRendered(): void;
  /** Keeps pdfBytes, which a printer may still be able to read. */
  handleRenderError(): void;
}

const LOADING_STATE: ViewerState = { pdfBytes: null, isRendered: false, failureReason: null };

function classifyError(error: unknown): ViewerFailureReason {
  if (error instanceof DownloadError) return 'noConnection';
  return error instanceof StorageFullError ? 'storageFull' : 'unreadable';
}

/** Loads the form when the screen opens. */
export function useFormViewer({ loadPdf }: BlankForm): FormViewer {
  const [state, setState] = useState(LOADING_STATE);

  function startLoading(source: FormSource): void {
    loadPdf(source).then(
      (pdfBytes) => setState({ ...LOADING_STATE, pdfBytes }),
      (error) => setState({ ...LOADING_STATE, failureReason: classifyError(error) }),
    );
  }

  const loadOnOpen = useEffectEvent(() => startLoading('storage'));
  useEffect(() => loadOnOpen(), []);

  return {
    ...state,
    reload(source) {
      setState(LOADING_STATE);
      startLoading(source);
    },
    handleRendered: () => setState((current) => ({ ...current, isRendered: true })),
    handleRenderError: () => setState((current) => ({ ...current, failureReason: 'unreadable' })),
  };
}
