import { Mutex } from 'async-mutex';

import type { FaxImage } from '@appTypes/FaxImage';

import { Store } from '../Store';
import type { ChartStorage } from './ChartStorage';
import type { ChartRow, ChartTable } from './ChartTable';
import type { Renditions } from './Renditions';

/** Paging makes opening History independent of how many charts there are. */
const PAGE_ROW_COUNT = 20;

export interface HistoryState {
  /** The saved charts loaded so far, newest first. */
  records: FaxImage[];
  hasMorePages: boolean;
  hasLoadFailed: boolean;
}

function compareNewestFirst(first: FaxImage, second: FaxImage): number {
  return first.createdAt + first.id < second.createdAt + second.id ? 1 : -1;
}

export class HistoryService extends Store<HistoryState> {
  private readonly mutex = new Mutex();
  private lastLoadedRow: ChartRow | undefined;

  constructor(
    private readonly table: ChartTable,
    storage: ChartStorage,
    private readonly renditions: Renditions,
  ) {
    super({ records: [], hasMorePages: true, hasLoadFailed: false });
    storage.writtenRecords.subscribe(record => {
      if (record.status === 'saved') {
        this.mergeRecords([record]);
      }
    });
    storage.deletedIds.subscribe(ids =>
      this.setState({ records: this.getRecordsExcept(ids) }),
    );
  }

  loadFirstPage(): Promise<void> {
    return this.mutex.runExclusive(() => this.loadPage(undefined));
  }

  loadNextPage(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      if (this.state.hasMorePages) {
        await this.loadPage(this.lastLoadedRow);
      }
    });
  }

  countDeletableCharts(): Promise<number> {
    return this.table.countCompleteCharts();
  }

  private async loadPage(previousRow: ChartRow | undefined): Promise<void> {
    try {
      const rows = await this.table.readSavedPage(PAGE_ROW_COUNT, previousRow);
      // Damaged records are skipped here and repaired by recovery at launch.
      const records = rows.flatMap(row => row.record ?? []);
      this.lastLoadedRow = rows[rows.length - 1];
      this.mergeRecords(records);
      this.setState({
        hasMorePages: rows.length === PAGE_ROW_COUNT,
        hasLoadFailed: false,
      });
      records.forEach(record => this.renditions.scheduleUpdate(record));
    } catch {
      this.setState({ hasLoadFailed: true });
    }
  }

  private mergeRecords(records: FaxImage[]): void {
    const others = this.getRecordsExcept(records.map(record => record.id));
    this.setState({
      records: [...others, ...records].sort(compareNewestFirst),
    });
  }

  private getRecordsExcept(ids: string[]): FaxImage[] {
    const excludedIds = new Set(ids);
    return this.state.records.filter(record => !excludedIds.has(record.id));
  }
}
