import {readFileSync} from 'node:fs';
import {StyleCollection} from 'react-native-css/native-internal';

StyleCollection.inject(JSON.parse(readFileSync(process.env.NATIVE_STYLES_FILE, 'utf8')));
