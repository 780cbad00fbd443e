import type {BackgroundRefreshGateway} from '../../src/platform/BackgroundRefreshGateway';
import type {FakeDevice} from './FakeDevice';

export class FakeBackgroundRefreshGateway implements BackgroundRefreshGateway {
  private task: (() => Promise<void>) | undefined;

  constructor(private readonly device: FakeDevice) {}

  registerTask = (task: () => Promise<void>): void => {
    this.task = task;
  };

  /** Resumes a suspended app for the duration of its task, as the system does. */
  async runTask(): Promise<void> {
    const {isSuspended} = this.device.state;
    this.device.setState({isSuspended: false});
    await this.task?.();
    this.device.setState({isSuspended});
  }
}
