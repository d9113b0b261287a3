import {formatDuration} from '@journal/core/format/formatDuration';
import {useNavigation} from '@react-navigation/native';
import type {FC} from 'react';
import {KindBadge} from '@/components/blocks/KindBadge/KindBadge';
import {Pulse} from '@/components/blocks/Pulse/Pulse';
import {Tappable} from '@/components/blocks/Tappable/Tappable';
import {Typography} from '@/components/blocks/Typography/Typography';
import {useElapsedSec} from '@/hooks/useElapsedSec';
import {useLiveSession} from '@/hooks/useLiveSession';
import {classNames} from '@/utils/classNames';
import {FLOATING} from '../../utils/floating';

export const GymPill: FC = () => {
  const navigation = useNavigation();
  const session = useLiveSession();
  const gym = session?.type === 'gym' ? session : null;
  const elapsed = formatDuration(useElapsedSec(gym));
  return gym && (
    <Tappable
      aria-label={`Gym timer, ${elapsed}`}
      onPress={() => navigation.navigate('Gym')}
      className={classNames(FLOATING, 'flex-row items-center gap-s rounded-full pr-m pl-8')}
    >
      <Pulse><KindBadge type="gym" size={28} /></Pulse>
      <Typography variant="figure" className="text-heading">{elapsed}</Typography>
    </Tappable>
  );
};
