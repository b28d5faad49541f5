export interface AppLifecycle {
  /** False also when the system has launched the app only to handle a notification. */
  isInForeground(): boolean;
  /** Reports each entry into the foreground. Returns a function that removes the listener. */
  addForegroundListener(listener: () => void): () => void;
  /** True in the foreground, and also behind a system prompt. */
  isVisible(): boolean;
  /** Reports each change of state. Returns a function that removes the listener. */
  addChangeListener(listener: () => void): () => void;
}
