import { addSeconds, isValid } from 'date-fns';

import type { FileEntry, FileStore } from '@appTypes/Device';
import type { FaxImage } from '@appTypes/FaxImage';
import { LINE_SECONDS, MIN_LINE_COUNT } from '@utils/FaxFormat';

import { getChartId, getRawFileName, RENDITION_FIELDS } from './ChartFileNames';
import { createRecord } from './ChartRecord';
import type { ChartRow, ChartTable } from './ChartTable';
import { countStoredLines } from './RawFile';

function getFileNames({ id, record }: ChartRow): string[] {
  return [record?.thumbUri, record?.pngUri, getRawFileName(id)].filter(
    name => typeof name === 'string',
  );
}

/** Makes files and rows agree after a kill, a failed write or damage. */
export class Recovery {
  constructor(
    private readonly fileStore: FileStore,
    private readonly table: ChartTable,
  ) {}

  /** Must run before any chart of this launch is written. */
  async recoverStorage(): Promise<void> {
    await this.purgeDeletedCharts();
    const rows = await this.table.readUndeletedRows();
    const files = await this.fileStore.listFiles();
    const existingNames = new Set(files.map(file => file.name));
    const referencedNames = new Set(rows.flatMap(getFileNames));

    for (const row of rows) {
      const isComplete =
        row.record?.status === 'saved' && row.record.finishedAt;
      const record = isComplete ? row.record : await this.recoverChart(row);
      if (record) {
        await this.clearMissingRenditions(record, existingNames);
      }
    }
    for (const file of files.filter(({ name }) => !referencedNames.has(name))) {
      await this.recoverOrphanFile(file);
    }
  }

  async purgeDeletedCharts(): Promise<void> {
    for (const row of await this.table.readDeletedRows()) {
      await this.purgeChart(row);
    }
  }

  /** The row goes last, so that an interrupted deletion is resumed. */
  private async purgeChart(row: ChartRow): Promise<void> {
    for (const name of getFileNames(row)) {
      await this.fileStore.deleteFile(name);
    }
    await this.table.deleteRow(row.id);
  }

  /** Saves what the raw file holds; returns null if that is too little. */
  private async recoverChart(row: ChartRow): Promise<FaxImage | null> {
    const createdAt = new Date(row.createdAt);
    const record =
      row.record ??
      createRecord(row.id, isValid(createdAt) ? createdAt : new Date());
    const storedLineCount = await countStoredLines(this.fileStore, record);
    const isWhole =
      record.finishedAt !== null && storedLineCount >= record.lineCount;
    const lineCount = isWhole ? record.lineCount : storedLineCount;
    if (lineCount < (record.status === 'saved' ? 1 : MIN_LINE_COUNT)) {
      await this.purgeChart(row);
      return null;
    }
    const endedAt = addSeconds(record.createdAt, lineCount * LINE_SECONDS);
    const recovered: FaxImage = {
      ...record,
      status: 'saved',
      lineCount,
      endReason: isWhole ? record.endReason : 'interrupted',
      finishedAt: record.finishedAt ?? endedAt.toISOString(),
    };
    await this.table.writeRecord(recovered);
    return recovered;
  }

  /** A cleared field counts as outdated, which has the file rendered again. */
  private async clearMissingRenditions(
    record: FaxImage,
    existingNames: Set<string>,
  ): Promise<void> {
    let current = record;
    for (const field of RENDITION_FIELDS) {
      const name = record[field];
      if (name !== null && !existingNames.has(name)) {
        current = { ...current, [field]: null };
        await this.table.writeRecord(current);
      }
    }
  }

  /** A raw file without a row becomes a chart; other orphans are deleted. */
  private async recoverOrphanFile(file: FileEntry): Promise<void> {
    const id = getChartId(file.name);
    if (file.name === getRawFileName(id)) {
      const createdAt = file.modifiedAt.toISOString();
      await this.recoverChart({ id, createdAt, record: null });
    } else {
      await this.fileStore.deleteFile(file.name);
    }
  }
}
