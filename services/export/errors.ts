export type ExportFailure =
  'storageFull' | 'supporterRequired' | 'recordMissing' | 'shareFailed' | 'buildFailed';

export class ExportError extends Error {
  name = 'ExportError';

  constructor(
    readonly failure: ExportFailure,
    detail: string,
    options?: ErrorOptions,
  ) {
    super(`${failure}: ${detail}`, options);
  }
}

/** Any other error comes from the steps before the file is handed to FileSharer. */
export function getExportFailure(error: unknown): ExportFailure {
  return error instanceof ExportError ? error.failure : 'buildFailed';
}
