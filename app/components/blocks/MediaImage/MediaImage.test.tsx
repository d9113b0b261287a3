import {signUp} from '@journal/server/testing/testApi';
import {render, screen, waitFor} from '@testing-library/react-native';
import {Image} from 'expo-image';
import {AppServicesProvider} from '@/components/providers/AppServicesProvider/AppServicesProvider';
import {phone} from '@/testing/phone';
import {sampleWalk} from '@/testing/sampleEntries';
import {createAppServices} from '@/utils/createAppServices';
import {MediaImage} from './MediaImage';

let services;

beforeEach(async () => {
  services = createAppServices();
  await services.membership.signIn(await signUp(process.env.API_URL));
});

afterEach(() => services.stop());

async function sourceShownFor(url) {
  render(<AppServicesProvider services={services}><MediaImage url={url} label="A heron" /></AppServicesProvider>);
  await screen.findByRole('img', {name: 'A heron'});
  return (await waitFor(() => screen.UNSAFE_getByType(Image))).props.source;
}

test('a picked photo is shrunk and shown from lasting storage, offline too', async () => {
  phone.setOnline(false);
  phone.willPick({width: 3000, height: 4000});
  const [photo] = await services.photos.pick();
  expect(photo).toMatchObject({width: 1200, height: 1600});
  expect((await sourceShownFor(photo.url)).uri).toMatch(/^file:\/\/\/documents\/photos\//);
});

test('without a local copy it comes from the server, with the token', async () => {
  const {url} = await services.photos.keep('file:///capture.png');
  await services.logbook.saveEntry(sampleWalk({routeImageUrl: url}));
  await services.sync();
  phone.files.clear();
  const {uri, headers} = await sourceShownFor(url);
  expect((await fetch(uri, {headers})).headers.get('content-type')).toMatch(/^image\//);
});
