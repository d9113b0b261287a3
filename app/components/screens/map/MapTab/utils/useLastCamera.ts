import {useCallback, useEffect, useState} from 'react';
import type {Camera} from '@/components/blocks/MapSurface/types/MapSurfaceProps';
import {useAppServices} from '@/hooks/useAppServices';

const BOOKMARK = 'mapCamera';

// A camera is a convenience: if the device cannot read or keep it, the map opens on the latest activity.

/** Where this member left the map on this device: undefined until read, null if they never moved it. */
export function useLastCamera(): Camera | null | undefined {
  const {bookmarks} = useAppServices();
  const [camera, setCamera] = useState<Camera | null>();
  useEffect(() => {
    bookmarks.read<Camera>(BOOKMARK).then((kept) => setCamera(kept ?? null), () => setCamera(null));
  }, [bookmarks]);
  return camera;
}

export function useKeepCamera(): (camera: Camera) => void {
  const {bookmarks} = useAppServices();
  return useCallback(({lat, lng, zoom}) => {
    // After the frame in which the pins change.
    setTimeout(() => bookmarks.write(BOOKMARK, {lat, lng, zoom}).catch(() => undefined), 0);
  }, [bookmarks]);
}
