import '@/utils/global.css';
import {registerRootComponent} from 'expo';
import {Platform} from 'react-native';
import {Root} from '@/routes/Root';
import {getAppServices} from '@/utils/getAppServices';

// A phone can start the app for its location task alone, and then no screen asks for the services.
if (Platform.OS !== 'web') getAppServices();

registerRootComponent(Root);
