import { useState } from 'react';

export interface Paging {
  /** How many rows to read. */
  limit: number;
  /** Given how many rows have arrived, it waits for the last request, and stops at the list's end. */
  showMore: (shown?: number) => void;
  /** Back to the first page, for a new search. */
  restart: () => void;
}

const USUAL_PAGE = 40;

/** The limit doubles, so that scrolling to the end of a long list reads each row about twice. */
export function usePaging(firstPage = USUAL_PAGE): Paging {
  const [limit, setLimit] = useState(firstPage);
  return {
    limit,
    showMore: (shown = limit) => setLimit(shown >= limit ? Math.max(limit * 2, USUAL_PAGE) : limit),
    restart: () => setLimit(firstPage),
  };
}
