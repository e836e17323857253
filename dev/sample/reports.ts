import type { SampleContext } from './context';

export async function seedSampleReports(_sample: SampleContext): Promise<void> {}
