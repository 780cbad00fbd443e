import type {TextFile} from '../../src/platform/FileGateway';
import type {FakeDevice} from './FakeDevice';

/** The part of a fake `FileGateway` that hands files to the system. */
export class FakeFileHandoffs {
  constructor(private readonly device: FakeDevice) {}

  openTextFile = (file: TextFile): Promise<void> => {
    this.device.setState({sharedFileName: file.fileName});
    this.device.recordHandoff({type: 'file', file});
    return Promise.resolve();
  };

  shareTextFile = this.openTextFile;

  deleteSharedFiles = (): Promise<void> => {
    this.device.setState({sharedFileName: null});
    return Promise.resolve();
  };
}
