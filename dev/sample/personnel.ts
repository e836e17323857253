import type { SampleContext } from './context';

export async function seedSamplePersonnel(_sample: SampleContext): Promise<void> {}
