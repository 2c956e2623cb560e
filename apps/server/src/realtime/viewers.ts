import { reachesSitesOf, rolesOf, type Hint } from './hints';
import type { Viewer } from './viewer';

const keysOf = ({ companyId, actor }: Viewer): string[] => [
  `${companyId} ${actor.id}`,
  `${companyId} ${actor.role}`,
];

/** This process's sockets, by person and by role, so that a hint never scans them all. */
export class Viewers {
  readonly all = new Set<Viewer>();
  private readonly groups = new Map<string, Set<Viewer>>();

  add(viewer: Viewer): void {
    this.all.add(viewer);
    for (const key of keysOf(viewer)) {
      this.groups.set(key, (this.groups.get(key) ?? new Set<Viewer>()).add(viewer));
    }
  }

  remove(viewer: Viewer): void {
    this.all.delete(viewer);
    for (const key of keysOf(viewer)) {
      const group = this.groups.get(key);
      if (group?.delete(viewer) && group.size === 0) this.groups.delete(key);
    }
  }

  among(companyId: string, peopleOrRoles: readonly string[] = []): Viewer[] {
    return peopleOrRoles.flatMap((who) => [...(this.groups.get(`${companyId} ${who}`) ?? [])]);
  }

  audienceOf(hint: Hint): Set<Viewer> {
    const byRole = this.among(hint.companyId, rolesOf(hint));
    return new Set([
      ...this.among(hint.companyId, hint.userIds),
      ...byRole.filter(({ actor }) => reachesSitesOf(hint, actor)),
    ]);
  }
}
