export interface ShareGateway {
  /** Opens the system share sheet. Resolves on a dismissal too. */
  shareText: (text: string) => Promise<void>;
  copyText: (text: string) => void;
}
