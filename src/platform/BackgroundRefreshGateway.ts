export interface BackgroundRefreshGateway {
  /**
   * Asks the system to run `task` periodically, at best every 15 minutes, also in a process that
   * has mounted no component. Call it once per process.
   */
  registerTask: (task: () => Promise<void>) => void;
}
