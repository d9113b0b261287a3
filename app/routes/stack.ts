import {createNativeStackNavigator, type NativeStackNavigationOptions} from '@react-navigation/native-stack';
import type {StackParams} from '@/types/navigation';
import {IN_COLUMN} from './inColumn';

export const Stack = createNativeStackNavigator<StackParams>();

export const STACK_OPTIONS: NativeStackNavigationOptions = {headerBackButtonDisplayMode: 'minimal', ...IN_COLUMN?.header};
