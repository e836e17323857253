import type { SampleContext } from './context';

export async function seedSampleApplications(_sample: SampleContext): Promise<void> {}
