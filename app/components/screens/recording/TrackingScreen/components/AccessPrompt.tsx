import type {FC} from 'react';
import {FilledButton} from '@/components/blocks/FilledButton/FilledButton';
import {Notice} from '@/components/blocks/Notice/Notice';
import {Page} from '@/components/blocks/Page/Page';
import {useAppServices} from '@/hooks/useAppServices';

export const AccessPrompt: FC<{access: 'denied' | 'off'}> = ({access}) => {
  const {locator} = useAppServices();
  const {openSettings} = locator.device;
  const remedy = access === 'off'
    ? 'Turn on location services in your phone’s settings.'
    : `Allow it in ${openSettings ? 'Settings' : 'your browser’s settings for this site, beside the address bar'}.`;
  return (
    <Page className="justify-center">
      <Notice
        icon="map-marker-off-outline"
        title="Location is off"
        message={`Recording a route needs your location. ${remedy} Gym, photo, shave and poker entries work without it.`}
      >
        {openSettings
          ? <FilledButton label="Open settings" onPress={openSettings} />
          : <FilledButton label="Try again" onPress={() => locator.requestAccess()} />}
      </Notice>
    </Page>
  );
};
