import {useNavigation} from '@react-navigation/native';
import type {NativeStackNavigationProp} from '@react-navigation/native-stack';
import type {RootStackParamList} from '../navigation/routes';

export const useAppNavigation = useNavigation<NativeStackNavigationProp<RootStackParamList>>;
