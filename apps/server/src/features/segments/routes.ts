import { notFound } from '@timesheet/core/api/error';
import { segmentRoutes } from '@timesheet/core/api/segments';
import { equalsIfGiven, matches } from '../../db/expressions';
import { byName, paginate } from '../../db/paginate';
import { implement, type Feature } from '../../http/feature';

export const segments: Feature = {
  handlers: [
    implement(segmentRoutes.list, ({ db }, { query }) => {
      const found = db
        .selectFrom('segments')
        .selectAll()
        .where(equalsIfGiven('active', query.active))
        .where(matches('sortName', query.search));
      return paginate(found, byName('segments'), query);
    }),
    implement(segmentRoutes.create, ({ db, announce }, { body }) => {
      announce('segments');
      return db.insertInto('segments').values(body).returningAll().executeTakeFirstOrThrow();
    }),
    implement(segmentRoutes.update, async ({ db, announce }, { params: { id }, body }) => {
      announce('segments');
      const update = db
        .updateTable('segments')
        .set({ id, ...body })
        .where('id', '=', id);
      return (await update.returningAll().executeTakeFirst()) ?? notFound();
    }),
  ],
};
