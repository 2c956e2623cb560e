import { isAnyOf } from '../../db/expressions';
import { inTransaction, type Context } from '../../http/context';
import { enqueue, type Job } from '../../jobs/job';
import { lookUpAddress } from '../sites/locate';

/**
 * Looks addresses up after the import, since a geocoder answers about one a second. A town centre
 * is not taken: nobody has seen the pin, and it would flag every punch as off-site.
 */
export const pinSites: Job<{ companyId: string; siteIds: string[] }> = {
  name: 'pin_sites',
  async run(services, { companyId, siteIds }) {
    const sites = await services.database.inCompany(companyId, (db) =>
      db
        .selectFrom('sites')
        .select(['id', 'address'])
        .where(isAnyOf('id', siteIds))
        .where('lat', 'is', null)
        .where('address', '<>', '')
        .execute(),
    );
    for (const { id, address } of sites) {
      const match = await lookUpAddress(services, address);
      if (!match || match.approximate) continue;
      await inTransaction(services, companyId, async ({ db, announce }) => {
        await db
          .updateTable('sites')
          .set({ lat: match.lat, lng: match.lng })
          .where('id', '=', id)
          .where('address', '=', address)
          .where('lat', 'is', null)
          .execute();
        announce('sites', { siteIds: [id] });
      });
    }
  },
};

export async function queuePinning(
  { db, company, services }: Context,
  siteIds: string[],
): Promise<void> {
  if (services.geocoder) await enqueue(db, pinSites, [{ companyId: company.id, siteIds }]);
}
