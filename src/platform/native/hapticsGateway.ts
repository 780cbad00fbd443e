import {trigger} from 'react-native-haptic-feedback';
import type {HapticsGateway} from '../HapticsGateway';

const FEEDBACK_TYPES = {success: 'notificationSuccess', selection: 'selection'} as const;

export const hapticsGateway: HapticsGateway = {
  play: effect => trigger(FEEDBACK_TYPES[effect]),
};
