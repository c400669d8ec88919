import { createEmulatorContext } from '../emulator-context';
import { seedVenues } from '../sample-feeds/events/seed-venues';
import { seedCommunity } from './seed-community';
import { seedEvents } from './seed-events';
import { seedMembers } from './seed-members';

/** Stores the sample campus. Imported events, hours and schedules come from scheduled functions. */
export async function seedCampus(publicHost: string): Promise<void> {
  console.log('Seeding the sample campus…');
  const context = createEmulatorContext();
  await seedVenues(context);
  await seedMembers(context);
  await seedEvents(context, publicHost);
  await seedCommunity(context);
}
