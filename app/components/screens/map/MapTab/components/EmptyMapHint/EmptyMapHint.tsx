import type {FC} from 'react';
import {Card} from '@/components/blocks/Card/Card';
import {Typography} from '@/components/blocks/Typography/Typography';
import {classNames} from '@/utils/classNames';
import {FLOATING} from '../../utils/floating';

export const EmptyMapHint: FC<{isFiltered: boolean}> = ({isFiltered}) => (
  <Card className={classNames(FLOATING, 'gap-0 py-s')}>
    <Typography className="font-semibold">{isFiltered ? 'These have no route' : 'Your routes will show here'}</Typography>
    <Typography variant="caption">{isFiltered ? 'Find them in your journal.' : 'Tap + to record a walk, run or ride.'}</Typography>
  </Card>
);
