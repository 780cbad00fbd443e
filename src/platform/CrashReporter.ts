export interface CrashReporter {
  /** Reports hold no coordinates, tokens, codes, email addresses or message text. */
  reportError: (error: unknown) => void;
}
