export interface KeepAwake {
  /** While enabled, the screen neither dims nor locks. */
  setEnabled(isEnabled: boolean): void;
}
