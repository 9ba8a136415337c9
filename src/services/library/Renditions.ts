import { Mutex } from 'async-mutex';

import type { FileStore } from '@appTypes/Device';
import type { FaxImage } from '@appTypes/FaxImage';
import { encodePng } from '@picture/Png';
import { renderChart } from '@picture/Render';
import { createThumbnail } from '@picture/Thumbnail';
import { ignoreError } from '@utils/Errors';
import { runInSlices, yieldToEventLoop } from '@utils/TimeSlicing';

import type { Chart } from './Chart';
import {
  getOutdatedRenditions,
  getRenditionFileName,
  type RenditionField,
} from './ChartFileNames';
import type { ChartStorage } from './ChartStorage';

/** Queued work has priority 0; a user waiting to share goes first. */
const SHARE_PRIORITY = 1;

function* encodeRendition(
  chart: Chart,
  record: FaxImage,
  field: RenditionField,
) {
  const image = yield* renderChart(chart.lines, record.lineCount, record);
  return yield* encodePng(
    field === 'thumbUri' ? yield* createThumbnail(image) : image,
  );
}

/** Keeps the PNG and thumbnail of saved charts current, in the background. */
export class Renditions {
  /** Separate queues keep thumbnails from waiting behind full-size files. */
  private readonly queues = { thumbUri: new Mutex(), pngUri: new Mutex() };

  constructor(
    private readonly fileStore: FileStore,
    private readonly storage: ChartStorage,
  ) {}

  /** A failure loses no data and is retried when History next loads the record. */
  scheduleUpdate(record: FaxImage): void {
    for (const field of getOutdatedRenditions(record)) {
      this.queues[field]
        .runExclusive(() => this.updateRendition(record.id, field))
        .catch(ignoreError);
    }
  }

  /** Resolves to the name of a PNG that shows the chart as it is now. */
  getCurrentPng(id: string): Promise<string> {
    return this.queues.pngUri.runExclusive(
      () => this.updateRendition(id, 'pngUri'),
      SHARE_PRIORITY,
    );
  }

  private async updateRendition(id: string, field: RenditionField) {
    // Lets the caller's screen update before the first slice runs.
    await yieldToEventLoop();
    const chart = await this.storage.openChart(id);
    const record = chart.state;
    const name = getRenditionFileName(record, field);
    const previousName = record[field];
    if (name === previousName && (await this.fileStore.getFileSize(name)) > 0) {
      return name;
    }

    const parts = await runInSlices(encodeRendition(chart, record, field));
    try {
      await this.writeFile(name, parts);
      await this.storage.writeChart(chart, { [field]: name });
    } catch (error) {
      await this.fileStore.deleteFile(name);
      throw error;
    }
    if (chart.state.status === 'deleted') {
      await this.fileStore.deleteFile(name);
    } else if (previousName !== null && previousName !== name) {
      await this.fileStore.deleteFile(previousName);
    }
    return name;
  }

  private async writeFile(name: string, parts: Uint8Array[]): Promise<void> {
    let offset = 0;
    for (const part of parts) {
      await this.fileStore.writeBytes(name, part, offset);
      offset += part.length;
    }
  }
}
