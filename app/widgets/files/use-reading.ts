import { useState } from 'react';
import { MAX_ZOOM, type PdfViewProps } from '../../services/device-files.ts';

export interface ReadingOptions {
  /** Opens on the last page, for a reader who turned back into this file. */
  fromEnd?: boolean;
  /** The user turned on from the last page. */
  onPastEnd?(): void;
  onBeforeStart?(): void;
}

interface Place {
  fileKey: string;
  page: number;
  /** 0 until the file has opened. */
  pages: number;
  zoom: number;
  fault?: Parameters<PdfViewProps['onFail']>[0];
}

export interface Reading extends Place {
  canTurn(step: 1 | -1): boolean;
  turn(step: 1 | -1): void;
  goTo(page: number): void;
  zoomTo(zoom: number): void;
  setPages(pages: number): void;
  setFault(fault: Place['fault']): void;
}

/** Where the reader is in a PDF. Another file starts afresh. */
export function useReading(
  fileKey: string,
  { fromEnd, onPastEnd, onBeforeStart }: ReadingOptions,
): Reading {
  const start: Place = { fileKey, page: 1, pages: 0, zoom: 1 };
  const [place, setPlace] = useState(start);
  if (place.fileKey !== fileKey) setPlace(start);
  const { page, pages } = place;
  const change = (changes: Partial<Place>): void => setPlace(last => ({ ...last, ...changes }));

  function goTo(wanted: number): void {
    // While a file opens, a second press of the pedal must not skip it. A faulty one may be.
    if (pages === 0 && !place.fault) return;
    if (wanted < 1) onBeforeStart?.();
    else if (wanted > pages) onPastEnd?.();
    else change({ page: wanted, fault: undefined });
  }

  return {
    ...place,
    goTo,
    turn: step => goTo(page + step),
    canTurn: step => (step === 1 ? page < pages || !!onPastEnd : page > 1 || !!onBeforeStart),
    zoomTo: zoom => change({ zoom: Math.min(MAX_ZOOM, Math.max(1, zoom)) }),
    setPages: count => change({ pages: count, ...(fromEnd && pages === 0 && { page: count }) }),
    setFault: fault => change({ fault }),
  };
}
