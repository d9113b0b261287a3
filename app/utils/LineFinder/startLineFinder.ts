export {findInSlices as startLineFinder} from './utils/findInSlices';
