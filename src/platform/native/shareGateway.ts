import Clipboard from '@react-native-clipboard/clipboard';
import {Share} from 'react-native';
import type {ShareGateway} from '../ShareGateway';

export const shareGateway: ShareGateway = {
  async shareText(text) {
    await Share.share({message: text});
  },
  copyText: text => Clipboard.setString(text),
};
