export interface Connectivity {
  /** Reports the present state, then each change. Returns the way to stop. */
  watch: (report: (online: boolean) => void) => () => void;
}
