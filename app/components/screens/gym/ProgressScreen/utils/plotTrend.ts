import type {ExerciseTrend} from '@journal/core/gym/gymProgress';

type Frame = {width: number; height: number; margin: number};
type Plot = {points: [x: number, y: number][]; lightestKg: number; heaviestKg: number};

/** Time runs left to right, and the weights fill the frame's height. */
export function plotTrend(sessions: ExerciseTrend['sessions'], {width, height, margin}: Frame): Plot {
  const weights = sessions.map((session) => session.heaviestKg);
  const times = sessions.map(({startedAt}) => Date.parse(startedAt));
  const [lightestKg, heaviestKg] = [Math.min(...weights), Math.max(...weights)];
  const [earliest, latest] = [Math.min(...times), Math.max(...times)];
  const along = (share: number, length: number): number => Math.round((margin + share * (length - 2 * margin)) * 10) / 10;

  const points = weights.map((kg, index): [number, number] => [
    along(latest > earliest ? ((times[index] ?? latest) - earliest) / (latest - earliest) : 1, width),
    along(heaviestKg > lightestKg ? (heaviestKg - kg) / (heaviestKg - lightestKg) : 0.5, height),
  ]);
  return {points, lightestKg, heaviestKg};
}
