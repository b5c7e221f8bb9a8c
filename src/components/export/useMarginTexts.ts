import { useState } from 'react';
import { exportOptionsChanged } from '../../export/exportOptionsSlice';
import { parseMargin, type MarginSide } from '../../export/model';
import { useAppDispatch, useAppSelector } from '../../store/hooks';

export interface MarginTexts {
  texts: Record<MarginSide, string>;
  areValid: boolean;
  changeText: (side: MarginSide, text: string) => void;
}

/** Holds what is typed in the margin fields, and stores each valid value. */
export function useMarginTexts(): MarginTexts {
  const dispatch = useAppDispatch();
  const margins = useAppSelector(state => state.exportOptions.margins);
  const [initialMargins] = useState(margins);
  const [texts, setTexts] = useState({
    top: String(margins.top),
    right: String(margins.right),
    bottom: String(margins.bottom),
    left: String(margins.left),
  });

  return {
    texts,
    areValid: Object.values(texts).every(text => parseMargin(text) !== null),
    changeText: (side, text) => {
      setTexts({ ...texts, [side]: text });
      // Typing "60" must not leave its first digit stored.
      const margin = parseMargin(text) ?? initialMargins[side];
      dispatch(
        exportOptionsChanged({ margins: { ...margins, [side]: margin } }),
      );
    },
  };
}
