import '@/utils/global.css';
import {registerRootComponent} from 'expo';
import {Platform} from 'react-native';
import {prepareMap} from '@/components/blocks/MapSurface/utils/prepareMap';
import {Root} from '@/routes/Root';
import {secrets} from '@/utils/device/secrets';
import {getAppServices} from '@/utils/getAppServices';

// A phone can start the app for its location task alone, and then no screen asks for the services.
if (Platform.OS !== 'web') getAppServices();
// A member's browser starts the map while it waits for the database.
else void secrets.read().then((session) => session && prepareMap());

registerRootComponent(Root);
