import CaseSensitive from 'lucide-react-native/icons/case-sensitive';
import WholeWord from 'lucide-react-native/icons/whole-word';
import type { ReactElement } from 'react';
import type { FindQuery } from '../../bridge/findApi';
import IconButton from '../IconButton';

interface FindOptionsProps {
  query: FindQuery;
  onChange: (changes: Partial<FindQuery>) => void;
}

export default function FindOptions({
  query: { isCaseSensitive, isWholeWord },
  onChange,
}: FindOptionsProps): ReactElement {
  return (
    <>
      <IconButton
        icon={CaseSensitive}
        label="Match case"
        isActive={isCaseSensitive}
        onPress={() => onChange({ isCaseSensitive: !isCaseSensitive })}
      />
      <IconButton
        icon={WholeWord}
        label="Whole word"
        isActive={isWholeWord}
        onPress={() => onChange({ isWholeWord: !isWholeWord })}
      />
    </>
  );
}
