import type {GymSet} from './gymSchemas';

/** Never rounded: 13.75 stays 13.75. */
export const formatWeight = (weightKg: number): string => weightKg === 0 ? 'Bodyweight' : `${weightKg} kg`;

export const formatSet = ({weightKg, reps}: GymSet): string => `${formatWeight(weightKg)} × ${reps}`;
