import type {ReactionKind} from '@journal/core/people/peopleSchemas';
import type {FC} from 'react';
import Svg, {Path} from 'react-native-svg';
import {usePalette} from '@/hooks/usePalette';
import type {Palette} from '@/utils/palette';

const FACE = 'M2.5 12a9.5 9.5 0 1 0 19 0a9.5 9.5 0 1 0-19 0';

// The icon font has no outline of a bone or a flame, so all five are drawn with one pen.
const OUTLINES: Record<ReactionKind, string> = {
  bone: 'M7.6 13.6l6-6a2.8 2.8 0 1 1 4.7-1.9a2.8 2.8 0 1 1-1.9 4.7l-6 6a2.8 2.8 0 1 1-4.7 1.9a2.8 2.8 0 1 1 1.9-4.7z',
  heart: 'M12 20.5C6 16.3 2.8 12.8 2.8 9A4.9 4.9 0 0 1 12 6.6A4.9 4.9 0 0 1 21.2 9c0 3.8-3.2 7.3-9.2 11.5z',
  fire: 'M12.5 2.5c.3 4.4 6.5 6.7 6.5 12a7 7 0 0 1-14 0c0-2.2.8-4 2.2-5.5.5 1.5 1.3 2.4 2.5 2.8C9.2 8.3 10 4.8 12.5 2.5z',
  laugh: `${FACE}M7.5 10q1.3-2 2.6 0M13.9 10q1.3-2 2.6 0M7.5 13.3h9a4.6 4.6 0 0 1-9 0z`,
  wow: `${FACE}M9 8.3v1.2M15 8.3v1.2M10 15.2a2 2.5 0 1 0 4 0a2 2.5 0 1 0-4 0`,
};

export const ReactionIcon: FC<{kind: ReactionKind; size: number; tone: keyof Palette}> = ({kind, size, tone}) => (
  <Svg aria-hidden width={size} height={size} viewBox="0 0 24 24">
    <Path d={OUTLINES[kind]} fill="none" stroke={usePalette()[tone]} strokeWidth={1.7} strokeLinecap="round" strokeLinejoin="round" />
  </Svg>
);
