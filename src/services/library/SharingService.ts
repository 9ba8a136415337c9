import type { ShareSheet } from '@appTypes/Device';
import type { FaxImage } from '@appTypes/FaxImage';

import type { ForegroundService } from '../ForegroundService';
import { getSharedFileName } from './ChartFileNames';
import type { Renditions } from './Renditions';

export class SharingService {
  constructor(
    private readonly shareSheet: ShareSheet,
    private readonly renditions: Renditions,
    private readonly foreground: ForegroundService,
  ) {}

  async shareChart(record: FaxImage): Promise<void> {
    const fileName = await this.renditions.getCurrentPng(record.id);
    await this.foreground.showSystemDialog(() =>
      this.shareSheet.sharePng(fileName, getSharedFileName(record)),
    );
  }
}
