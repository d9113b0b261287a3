import {prepareMap} from '@/components/blocks/MapSurface/utils/prepareMap';
import {claimStorageAtLaunch} from '@/components/providers/AppServicesProvider/utils/claimStorage';
import {secrets} from '@/utils/device/secrets';
import {getAppServices} from '@/utils/getAppServices';

/** The database's worker and a member's map are slow to start, so they do not wait for the first render. */
export async function startUp(): Promise<void> {
  if (!window.isSecureContext || !await claimStorageAtLaunch()) return;
  getAppServices();
  if (await secrets.read()) prepareMap();
}
