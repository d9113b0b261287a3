import {randomUUID} from 'expo-crypto';
import {client} from '@/openapi-client/client.gen';
import type {Device} from '@/types/Device';
import {openDatabase} from './openDatabase';
import {photoFiles} from './photoFiles';
import {pickImages} from './pickImages';
import {readServerUrl} from './readServerUrl';
import {secrets} from './secrets';
import {sendOverXhr} from './sendOverXhr';
import {shrinkImage} from './shrinkImage';
import {watchForChances} from './watchForChances';

export function thisDevice(): Device {
  const serverUrl = readServerUrl();
  return {
    serverUrl,
    client,
    transport: sendOverXhr,
    openDatabase: () => openDatabase('journal.db'),
    secrets,
    photoFiles,
    pickImages,
    shrinkImage,
    newId: randomUUID,
    watchForChances: (onChance) => watchForChances(`${serverUrl}/api/health`, onChance),
  };
}
