import type {LoggedSummary} from '@journal/core/entries/entrySchemas';
import type {FC} from 'react';
import {GymDetails} from './components/GymDetails';
import {PhotoDetails} from './components/PhotoDetails';
import {PokerDetails} from './components/PokerDetails';
import {ShaveDetails} from './components/ShaveDetails';

type LoggedDetailsProps = {
  entry: LoggedSummary;
  /** Shows everything at once, where a card would expand on a tap. */
  isOpen?: boolean;
};

/** The body of an entry that has no route. */
export const LoggedDetails: FC<LoggedDetailsProps> = ({entry, isOpen = false}) => {
  switch (entry.type) {
    case 'gym': return <GymDetails entry={entry} isOpen={isOpen} />;
    case 'photo': return <PhotoDetails entry={entry} isOpen={isOpen} />;
    case 'shave': return <ShaveDetails entry={entry} isOpen={isOpen} />;
    case 'poker': return <PokerDetails entry={entry} isOpen={isOpen} />;
  }
};
