import type { AppLifecycle } from '@appTypes/Device';

import { Store } from './Store';

/** Android delivers a dialog's result before it resumes the activity. */
const RESUME_TIMEOUT_MS = 1500;

/**
 * Tracks whether the user has left the app. Android also reports "background"
 * while a permission prompt or share sheet is open, which does not count.
 */
export class ForegroundService extends Store<{ isInForeground: boolean }> {
  private openDialogCount = 0;

  constructor(private readonly appLifecycle: AppLifecycle) {
    super({ isInForeground: appLifecycle.isInForeground() });
    appLifecycle.onChange(() => this.refreshState());
  }

  async showSystemDialog<Result>(show: () => Promise<Result>): Promise<Result> {
    this.openDialogCount++;
    try {
      return await show();
    } finally {
      this.openDialogCount--;
      if (!this.appLifecycle.isInForeground()) {
        setTimeout(() => this.refreshState(), RESUME_TIMEOUT_MS);
      }
    }
  }

  private refreshState(): void {
    const isInForeground = this.appLifecycle.isInForeground();
    const isBehindDialog = !isInForeground && this.openDialogCount > 0;
    if (!isBehindDialog && isInForeground !== this.state.isInForeground) {
      this.setState({ isInForeground });
    }
  }
}
