import { missionRoutes, type MissionDetail, type NewMission } from '@timesheet/core/api/missions';
import type { CallApi } from '@timesheet/core/api/route';
import type { Places } from './places';

export type Missions = Record<
  'picking' | 'loading' | 'packing' | 'rooms' | 'banquet' | 'stands',
  MissionDetail
>;

const tasks = (repeats: boolean, ...labels: string[]): NewMission['tasks'] =>
  labels.map((label) => ({ label, repeats }));
const everyShift = tasks.bind(null, true);
const once = tasks.bind(null, false);

export async function seedMissions(admin: CallApi, { sites, segments }: Places): Promise<Missions> {
  const mission = (body: NewMission): Promise<MissionDetail> =>
    admin(missionRoutes.create, { body });
  return {
    picking: await mission({
      title: 'Order picking',
      siteId: sites.corbas.id,
      plannedMin: 2000 * 60,
      instructions:
        'Come in by gate B and collect a scanner at the desk. Safety shoes and a vest are required beyond the yellow line.',
      tasks: everyShift('Check the pallet truck', 'Pick aisles 12 to 18', 'Wrap and label dock 3'),
    }),
    loading: await mission({
      title: 'Night loading',
      siteId: sites.corbas.id,
      plannedMin: 900 * 60,
      instructions: 'After 21:00 only gate A is open. The last trailer leaves at 05:30.',
      tasks: everyShift('Chock every trailer', 'Scan and seal the loads'),
    }),
    packing: await mission({
      title: 'Packing line',
      siteId: sites.gerland.id,
      plannedMin: 1300 * 60,
      instructions: 'No jewellery on the line. Hairnets and coats are in the changing room.',
      tasks: everyShift('Test the metal detector', 'Clean line 2'),
    }),
    rooms: await mission({
      title: 'Guest rooms',
      siteId: sites.bellerive.id,
      plannedMin: 1400 * 60,
      instructions: 'Use the staff entrance on rue Sala. The housekeeper gives out the floors.',
      tasks: everyShift('Restock the trolley', 'Report anything broken'),
    }),
    banquet: await mission({
      title: 'Banquet service',
      siteId: sites.bellerive.id,
      segmentId: segments.events.id,
      plannedMin: 1800 * 60,
      instructions: 'Black trousers and a white shirt. The briefing is in the kitchen.',
    }),
    stands: await mission({
      title: 'Stand build',
      siteId: sites.expo.id,
      plannedMin: 900 * 60,
      instructions: 'Badges are at the loading bay of hall 4. Helmets stay on while rigging is up.',
      tasks: once(
        'Mark out the floor',
        'Lay the power cables',
        'Raise the frame of stand B12',
        'Hang the banners',
        'Walk through with the safety officer',
      ),
    }),
  };
}
