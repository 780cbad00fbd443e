import type {AppearanceGateway} from '../../src/platform/AppearanceGateway';

export class FakeAppearanceGateway implements AppearanceGateway {
  colorScheme = 'system';

  setColorScheme = (colorScheme: string): void => {
    this.colorScheme = colorScheme;
  };
}
