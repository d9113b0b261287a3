import {MASCOT} from '@journal/core/people/mascot';
import type {FC} from 'react';
import {Avatar} from '@/components/blocks/Avatar/Avatar';
import {useProfile} from '@/hooks/useProfile';

export const MascotFace: FC<{size: number}> = ({size}) =>
  <Avatar member={useProfile(MASCOT.id).data ?? {displayName: MASCOT.name, photoUrl: null}} size={size} />;
