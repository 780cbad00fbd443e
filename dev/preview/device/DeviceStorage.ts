/** One device's part of `localStorage`, holding JSON values. */
export class DeviceStorage {
  readonly prefix: string;

  constructor(deviceId: string) {
    this.prefix = `device/${deviceId}/`;
  }

  readValue<Value>(key: string): Value | null {
    return JSON.parse(localStorage.getItem(this.prefix + key) ?? 'null') as Value | null;
  }

  writeValue(key: string, value: unknown): void {
    localStorage.setItem(this.prefix + key, JSON.stringify(value));
  }

  deleteValues(keyPrefix: string): void {
    for (const key of Object.keys(localStorage)) {
      if (key.startsWith(this.prefix + keyPrefix)) localStorage.removeItem(key);
    }
  }
}
