import type { Preview, PreviewOptions } from '@/scripts/preview/openPreview';

/** One launch of the app that passes through several states. Each file in scenarios/ exports `scenarios`. */
export interface Scenario extends Pick<PreviewOptions, 'seed' | 'databaseBytes'> {
  /** Also captures at 320×568. */
  isDense?: boolean;
  /** Selects controls through preview.t, because it runs in both languages. name is `<screen>-<state>`. */
  run(preview: Preview, capture: (name: string) => Promise<void>): Promise<void>;
}
