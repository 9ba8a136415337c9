import uuid from 'react-native-uuid';

import type { FileStore } from '@appTypes/Device';
import type { FaxImage, RenderOptions } from '@appTypes/FaxImage';

import { Store } from '../Store';
import type { Chart } from './Chart';
import { createRecord } from './ChartRecord';
import type { ChartStorage } from './ChartStorage';
import type { Renditions } from './Renditions';

export const MIN_FREE_BYTES = 50_000_000;

export type ChartEdit = Partial<
  RenderOptions & Pick<FaxImage, 'title' | 'frequencyNote' | 'needsAlignment'>
>;

export interface LibraryState {
  /** Finished charts that stay in memory until they are saved or discarded. */
  unsavedCharts: Chart[];
  isSpaceLow: boolean;
  hasWriteFailed: boolean;
}

/** The life cycle of charts: begin, finish, save, edit and delete. */
export class LibraryService extends Store<LibraryState> {
  constructor(
    private readonly fileStore: FileStore,
    private readonly storage: ChartStorage,
    private readonly renditions: Renditions,
  ) {
    super({ unsavedCharts: [], isSpaceLow: false, hasWriteFailed: false });
  }

  async recoverCharts(): Promise<void> {
    await this.attemptWrite(this.storage.recoverStorage());
    await this.checkFreeSpace();
  }

  /** Lines are stored as they arrive, saved or not, so a kill loses none. */
  beginChart(details: Partial<FaxImage>): Chart {
    const record = { ...createRecord(uuid.v4(), new Date()), ...details };
    const chart = this.storage.createChart(record);
    this.attemptWrite(this.storage.writeChart(chart));
    this.checkFreeSpace();
    return chart;
  }

  appendLine(chart: Chart, pixels: Uint8Array): void {
    chart.appendLine(pixels);
    this.attemptWrite(this.storage.writeLines(chart));
  }

  /** Resolves to whether the chart is now saved; if not, it is kept in memory. */
  async finishChart(
    chart: Chart,
    { endReason, lineCount }: Pick<FaxImage, 'endReason' | 'lineCount'>,
    shouldSave: boolean,
  ): Promise<boolean> {
    const finishedAt = new Date().toISOString();
    chart.updateRecord({ endReason, lineCount, finishedAt });
    await this.attemptWrite(this.storage.writeChart(chart));
    await this.checkFreeSpace();

    const needsSave =
      chart.state.status === 'saved' || (shouldSave && !this.state.isSpaceLow);
    const isSaved =
      needsSave && (await this.attemptWrite(this.saveChart(chart)));
    if (chart.state.status === 'deleted') {
      return false;
    }
    if (!isSaved) {
      this.setState({ unsavedCharts: [...this.state.unsavedCharts, chart] });
    }
    return isSaved;
  }

  /** Idempotent, also during reception. It does not wait for PNG encoding. */
  async saveChart(chart: Chart): Promise<void> {
    try {
      await this.storage.writeChart(chart, { status: 'saved' });
    } catch (error) {
      this.setState({ hasWriteFailed: true });
      throw error;
    }
    this.releaseUnsavedChart(chart.state.id);
    this.renditions.scheduleUpdate(chart.state);
  }

  openChart(id: string): Promise<Chart> {
    return this.storage.openChart(id);
  }

  /** Rejects, changing nothing, if an edit of a stored chart cannot be written. */
  async editChart(chart: Chart, edit: ChartEdit): Promise<void> {
    const isAwaitingSave =
      chart.state.finishedAt === null ||
      this.state.unsavedCharts.includes(chart);
    if (isAwaitingSave) {
      chart.updateRecord(edit);
      await this.attemptWrite(this.storage.writeChart(chart));
    } else {
      await this.storage.writeChart(chart, edit);
    }
    if (chart.state.status === 'saved') {
      this.renditions.scheduleUpdate(chart.state);
    }
  }

  async deleteChart(id: string): Promise<void> {
    await this.storage.deleteChart(id);
    this.releaseUnsavedChart(id);
    await this.checkFreeSpace();
  }

  async deleteAllHistory(): Promise<void> {
    await this.storage.deleteCompleteCharts();
    await this.checkFreeSpace();
  }

  getFileUri(name: string): string {
    return this.fileStore.getUri(name);
  }

  async measureStorage(): Promise<{ usedBytes: number; freeBytes: number }> {
    const files = await this.fileStore.listFiles();
    return {
      usedBytes: files.reduce((sum, file) => sum + file.sizeBytes, 0),
      freeBytes: await this.fileStore.getFreeBytes(),
    };
  }

  async checkFreeSpace(): Promise<void> {
    // Unknown free space must not prevent a save; the write itself will tell.
    const freeBytes = await this.fileStore.getFreeBytes().catch(() => Infinity);
    this.setState({ isSpaceLow: freeBytes < MIN_FREE_BYTES });
  }

  private async attemptWrite(write: Promise<void>): Promise<boolean> {
    try {
      await write;
      return true;
    } catch {
      this.setState({ hasWriteFailed: true });
      return false;
    }
  }

  private releaseUnsavedChart(id: string): void {
    const unsavedCharts = this.state.unsavedCharts.filter(
      chart => chart.state.id !== id,
    );
    this.setState({
      unsavedCharts,
      hasWriteFailed: this.state.hasWriteFailed && unsavedCharts.length > 0,
    });
  }
}
