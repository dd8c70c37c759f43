import type { FakePhone } from './fakes/fake-phone';

export async function loadSampleWeek(_phone: FakePhone): Promise<void> {}
