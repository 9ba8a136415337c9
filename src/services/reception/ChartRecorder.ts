import type { EndReason, FaxImage } from '@appTypes/FaxImage';
import type { DecoderEvent } from '@appTypes/Pipeline';
import { Emitter } from '@utils/Emitter';
import { ignoreError } from '@utils/Errors';
import { MIN_LINE_COUNT } from '@utils/FaxFormat';

import type { Chart } from '../library/Chart';
import type { LibraryService } from '../library/LibraryService';
import type { SettingsService } from '../SettingsService';
import { Store } from '../Store';
import { formatFrequency } from '../tuning/DialFrequency';

/** Ends that nobody may be there to see, so the chart is saved in any mode. */
const ALWAYS_SAVED: EndReason[] = ['maxLines', 'timer', 'interrupted'];

/** Turns decoder events into library charts, and decides which are auto-saved. */
export class ChartRecorder extends Store<{ latestChart: Chart | null }> {
  readonly autoSavedRecords = new Emitter<FaxImage>();

  constructor(
    private readonly library: LibraryService,
    private readonly settings: SettingsService,
  ) {
    super({ latestChart: null });
  }

  get arrivingChart(): Chart | null {
    const { latestChart } = this.state;
    return latestChart?.state.finishedAt === null ? latestChart : null;
  }

  beginChart(details: Partial<FaxImage>): void {
    const { defaultThreshold, listedFrequencyKhz } = this.settings.state;
    const chart = this.library.beginChart({
      bwEnabled: this.state.latestChart?.state.bwEnabled ?? false,
      bwThreshold: defaultThreshold,
      frequencyNote: listedFrequencyKhz
        ? formatFrequency(listedFrequencyKhz)
        : '',
      ...details,
    });
    this.setState({ latestChart: chart });
    chart.subscribe(({ status }) => {
      if (status === 'deleted' && chart === this.state.latestChart) {
        this.setState({ latestChart: null });
      }
    });
  }

  recordEvent(event: DecoderEvent): void {
    const chart = this.arrivingChart;
    if (!chart) {
      return;
    }
    if (event.type === 'line') {
      this.library.appendLine(chart, event.pixels);
    } else if (event.type === 'alignment') {
      this.library.editChart(chart, { alignment: event.alignment });
    } else if (event.type === 'chartEnded') {
      this.finishChart(chart, event.endReason, event.lineCount);
    }
  }

  /** Ends the arriving chart when the decoder can no longer do so. */
  abortChart(): void {
    const chart = this.arrivingChart;
    if (chart) {
      this.finishChart(chart, 'interrupted', chart.state.lineCount);
    }
  }

  private async finishChart(
    chart: Chart,
    endReason: EndReason,
    lineCount: number,
  ): Promise<void> {
    const { id, mode, status } = chart.state;
    const isUserManaged =
      status === 'saved' || (mode === 'manual' && endReason === 'user');
    if (lineCount < (isUserManaged ? 1 : MIN_LINE_COUNT)) {
      this.setState({ latestChart: null });
      // If this fails, recovery discards the short chart at the next launch.
      await this.library.deleteChart(id).catch(ignoreError);
      return;
    }
    const shouldSave =
      ALWAYS_SAVED.includes(endReason) ||
      (mode === 'auto' && this.settings.state.autoSave);
    const end = { endReason, lineCount };
    if (await this.library.finishChart(chart, end, shouldSave)) {
      this.autoSavedRecords.emit(chart.state);
    }
  }
}
