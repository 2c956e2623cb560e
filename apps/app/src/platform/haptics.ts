export interface Haptics {
  /** Lets a gloved hand feel whether a tap counted. */
  signal: (outcome: 'success' | 'failure') => void;
}
