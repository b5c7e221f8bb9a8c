/** `text` is literal. */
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

/** The find bar's calls on the editor page. */
export interface FindApi {
  /** Null removes the highlights. */
  setFindQuery: (query: FindQuery | null) => void;
}

export interface FindHostApi {
  reportFindStatus: (status: FindStatus) => void;
}
