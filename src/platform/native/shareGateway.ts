import Clipboard from '@react-native-clipboard/clipboard';
import {Platform, Share} from 'react-native';
import type {ShareGateway} from '../ShareGateway';

export const shareGateway: ShareGateway = {
  async shareText(text) {
    const completion = Share.share({message: text});
    // On iOS the promise never settles when the sheet closes after a cancelled activity.
    if (Platform.OS !== 'ios') await completion;
  },
  copyText: text => Clipboard.setString(text),
};
