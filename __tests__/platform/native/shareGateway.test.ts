import Clipboard from '@react-native-clipboard/clipboard';
import {Platform, Share} from 'react-native';
import {shareGateway} from '../../../src/platform/native/shareGateway';

jest.mock('@react-native-clipboard/clipboard', () => ({setString: jest.fn()}));

it.each(['sharedAction', 'dismissedAction'])('resolves for %s', async action => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({action});
  await expect(shareGateway.shareText('Coffee?')).resolves.toBeUndefined();
  expect(share).toHaveBeenLastCalledWith({message: 'Coffee?'});
});

it('resolves on iOS although the share sheet never reports a result', async () => {
  const replacedOs = jest.replaceProperty(Platform, 'OS', 'ios');
  jest.spyOn(Share, 'share').mockReturnValue(new Promise(() => {}));
  await expect(shareGateway.shareText('Coffee?')).resolves.toBeUndefined();
  replacedOs.restore();
});

it('copies text to the clipboard', () => {
  shareGateway.copyText('On my way');
  expect(Clipboard.setString).toHaveBeenCalledWith('On my way');
});
