import type {Position} from '@journal/core/geo/position';
import {type MapLibreMap, Marker} from 'maplibre-gl';
import {useLayoutEffect, useState} from 'react';

/** An empty marker that stays on the map while its owner is mounted; a portal fills its element. */
export function useWebMarker(map: MapLibreMap, start: Position, zIndex: number): Marker {
  const [marker] = useState(() => new Marker({element: document.createElement('div'), subpixelPositioning: true}).setLngLat(start));

  useLayoutEffect(() => {
    marker.addTo(map);
    return () => {
      // Someone on the keyboard keeps their place when the pin that they chose goes away.
      if (marker.getElement().contains(document.activeElement)) map.getCanvas().focus();
      marker.remove();
    };
  }, [map, marker]);
  useLayoutEffect(() => marker.getElement().style.setProperty('z-index', String(zIndex)), [marker, zIndex]);

  return marker;
}
