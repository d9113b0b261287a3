import {type FC, use, useLayoutEffect, useRef} from 'react';
import {useUnits} from '@/hooks/useUnits';
import {MAP_COLORS} from '../../utils/mapColors';
import {MapStyleContext} from '../../utils/MapStyleContext';
import {scaleOf} from '../../utils/scaleOf';
import type {ViewFeed} from '../../utils/ViewFeed';
import {BRACKET, FIGURE, PLATE} from './scaleBarLook';

/** Written straight to the page, or it would be the one thing that React renders in each frame of a zoom. */
export const ScaleBar: FC<{feed: ViewFeed}> = ({feed}) => {
  const units = useUnits();
  const {label: color, land} = MAP_COLORS[use(MapStyleContext)];
  const figure = useRef<HTMLDivElement>(null);
  const bracket = useRef<HTMLDivElement>(null);

  useLayoutEffect(() => {
    const show = (): void => {
      const {label, width} = scaleOf(feed.view, units);
      if (figure.current!.textContent !== label) figure.current!.textContent = label;
      bracket.current!.style.width = `${width}px`;
    };
    show();
    return feed.subscribe(show);
  }, [feed, units]);

  return (
    <div aria-hidden className={PLATE} style={{color, backgroundColor: `${land}cc`, pointerEvents: 'none'}}>
      <div ref={figure} className={FIGURE} />
      <div ref={bracket} className="box-border" style={{...BRACKET, borderStyle: 'solid'}} />
    </div>
  );
};
