import '@/utils/global.css';
import {registerRootComponent} from 'expo';
import {Root} from '@/routes/Root';

registerRootComponent(Root);
