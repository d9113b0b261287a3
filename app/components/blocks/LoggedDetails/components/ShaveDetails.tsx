import type {SummaryOf} from '@journal/core/entries/entrySchemas';
import type {FC} from 'react';
import {Expander} from './Expander';
import {Fact} from './Fact';

export const ShaveDetails: FC<{entry: SummaryOf<'shave'>; isOpen: boolean}> = ({entry: {shave}, isOpen}) => (
  <Expander summary={`${shave.area} · Guard ${shave.guard}`} isOpen={isOpen}>
    <Fact label="Area">{shave.area}</Fact>
    <Fact label="Guard size">{String(shave.guard)}</Fact>
  </Expander>
);
