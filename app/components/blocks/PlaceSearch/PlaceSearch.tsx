import type {Position} from '@journal/core/geo/position';
import {LIMITS} from '@journal/core/limits';
import type {FC} from 'react';
import {Card} from '@/components/blocks/Card/Card';
import {SearchBox} from '@/components/blocks/SearchBox/SearchBox';
import {LocateButton} from './components/LocateButton';
import {PlaceResults, type PlaceResultsProps} from './components/PlaceResults';

type PlaceSearchProps = PlaceResultsProps & {
  label: string;
  onType: (typed: string) => void;
  locateLabel: string;
  onLocated: (position: Position) => unknown;
};

/** Finds a place by its name or, while nothing is typed, by the member's position. */
export const PlaceSearch: FC<PlaceSearchProps> = ({label, onType, locateLabel, onLocated, ...results}) => (
  <Card className="gap-xs pb-xs">
    <SearchBox label={label} typed={results.typed} onType={onType} maxLength={LIMITS.placeNameLength} />
    {results.typed.trim() ? <PlaceResults {...results} /> : <LocateButton label={locateLabel} onLocated={onLocated} />}
  </Card>
);
