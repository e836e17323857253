import type { ExportFormat } from '@tapak/core/api/reports';
import { deserialize } from 'node:v8';
import { renderExport, type ExportData } from './render';

interface RenderTaskInput {
  /** With no villages: they are in `villageBatches`. */
  data: ExportData;
  /** Serialized a batch at a time, because cloning a whole regency at once would delay taps. */
  villageBatches: Uint8Array[];
  format: ExportFormat;
  /** Shared memory. The task writes the rendered fraction to its only element. */
  progress: Float32Array;
}

/** Does nothing. Running it makes the pool start a thread and load the renderers. */
export function startRenderThread(): void {}

export function renderLargeExport({
  data,
  villageBatches,
  format,
  progress,
}: RenderTaskInput): Promise<Uint8Array> {
  const villages = villageBatches.flatMap((batch) => deserialize(batch));
  return renderExport({ ...data, villages }, format, (fraction) => (progress[0] = fraction));
}
