import type {Position} from '../geo/position';

const METRES_PER_DEGREE = 111_195;

export const moved = ({lat, lng}: Position, eastM: number, northM: number): Position => ({
  lat: lat + northM / METRES_PER_DEGREE,
  lng: lng + eastM / METRES_PER_DEGREE / Math.cos(lat * Math.PI / 180),
});
