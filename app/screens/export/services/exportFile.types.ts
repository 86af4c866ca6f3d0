import type { ExportJob } from '@core/api/render.routes';

/** A finished export. */
export type ExportFile = Pick<ExportJob, 'id' | 'fileName' | 'sizeBytes'> & { downloadUrl: string };

/** A way to take a file out of the app. The first of a platform's ways is its main one. */
export interface Delivery {
  name: 'save' | 'share' | 'download';
  deliver: (file: ExportFile, onProgress: (share: number) => void) => Promise<void>;
}
