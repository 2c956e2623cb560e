/** "Order picking · Corbas Hub" */
export function placeOf(shift: { missionTitle: string | null; siteName: string }): string {
  return shift.missionTitle ? `${shift.missionTitle} · ${shift.siteName}` : shift.siteName;
}
