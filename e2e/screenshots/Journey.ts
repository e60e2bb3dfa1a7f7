import type { AppPage } from '../support/AppPage';

/** Presses `controls` in order, and then saves a screenshot under `name`. */
export type CaptureScreen = (name: string, ...controls: (string | RegExp)[]) => Promise<void>;

export type Journey = {
  name: string;
  /** The preview's query string. */
  query: string;
  run: (captureScreen: CaptureScreen, app: AppPage) => Promise<void>;
};
