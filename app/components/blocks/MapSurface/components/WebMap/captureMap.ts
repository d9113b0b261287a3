import type {MapLibreMap} from 'maplibre-gl';
import type {MapColors} from '../../utils/mapColors';
import {creditsOf} from './paintMap';

const CREDIT_PX = 9;

/** The canvas as a JPEG, once everything is drawn, with the credits that the page lays over it. */
export const captureMap = (map: MapLibreMap, colors: MapColors): Promise<string> => new Promise((resolve) => {
  // WebGL forgets a frame as soon as it is shown, so it is copied in the turn that drew it.
  map.once('idle', () => {
    const {width, height} = map.getCanvas();
    const image = Object.assign(document.createElement('canvas'), {width, height});
    const pen = image.getContext('2d')!;
    const credits = creditsOf({hasStreets: Boolean(map.getSource('streets'))});
    const margin = 5 * map.getPixelRatio();
    pen.drawImage(map.getCanvas(), 0, 0);
    pen.font = `${CREDIT_PX * map.getPixelRatio()}px system-ui`;
    pen.fillStyle = colors.land;
    pen.fillRect(0, height - 3 * margin, pen.measureText(credits).width + 2 * margin, 3 * margin);
    pen.fillStyle = colors.label;
    pen.fillText(credits, margin, height - 0.8 * margin);
    resolve(image.toDataURL('image/jpeg', 0.9));
  });
  map.triggerRepaint();
});
