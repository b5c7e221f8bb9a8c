/** `text` is literal. Empty text matches nothing. */
export interface FindQuery {
  text: string;
  isCaseSensitive: boolean;
  isWholeWord: boolean;
}

export interface FindStatus {
  /** 1-based, and 0 while `matchCount` is 0. */
  matchNumber: number;
  matchCount: number;
}

export type FindDirection = 'next' | 'previous';

/** The find bar's calls on the editor page. Each `replacement` is literal. */
export interface FindApi {
  /** Returns the selected text if it is short and on one line, and otherwise "". */
  getSuggestedQuery: () => string;
  /** Selects the first match from the caret on. Null removes the highlights. */
  setFindQuery: (query: FindQuery | null) => void;
  /** Wraps around at each end of the document. */
  selectMatch: (direction: FindDirection) => void;
  /** Replaces the selected match, if one is selected, and selects the next. */
  replaceMatch: (replacement: string) => void;
  /** Makes one undo step, and returns the number of replaced matches. */
  replaceAllMatches: (replacement: string) => number;
}

export interface FindHostApi {
  reportFindStatus: (status: FindStatus) => void;
  /** Called for Escape in the editor while the find bar is open. */
  closeFindBar: () => void;
}
