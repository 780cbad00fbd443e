import type {ShareGateway} from '../../src/platform/ShareGateway';
import type {FakeDevice} from './FakeDevice';

export class FakeShareGateway implements ShareGateway {
  constructor(private readonly device: FakeDevice) {}

  shareText = (text: string): Promise<void> => {
    this.device.recordHandoff({type: 'share', text});
    return Promise.resolve();
  };

  copyText = (text: string): void => this.device.recordHandoff({type: 'copy', text});
}
