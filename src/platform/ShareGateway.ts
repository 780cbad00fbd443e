export interface ShareGateway {
  /** Opens the system share sheet. Does not wait for the user's choice. */
  shareText: (text: string) => Promise<void>;
  copyText: (text: string) => void;
}
