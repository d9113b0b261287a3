import '@/utils/global.css';
import {registerRootComponent} from 'expo';
import {Root} from '@/routes/Root';
import {startUp} from '@/routes/startUp';

startUp();
registerRootComponent(Root);
