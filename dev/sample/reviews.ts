import type { SampleContext } from './context';

export async function seedSampleReviews(_sample: SampleContext): Promise<void> {}
