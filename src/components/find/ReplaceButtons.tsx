import Replace from 'lucide-react-native/icons/replace';
import ReplaceAll from 'lucide-react-native/icons/replace-all';
import type { ReactElement } from 'react';
import Button from '../Button';
import IconButton from '../IconButton';

interface ReplaceButtonsProps {
  hasTextLabels: boolean;
  disabled: boolean;
  onReplace: () => void;
  onReplaceAll: () => void;
}

export default function ReplaceButtons({
  hasTextLabels,
  disabled,
  onReplace,
  onReplaceAll,
}: ReplaceButtonsProps): ReactElement {
  const actions = [
    { label: 'Replace', icon: Replace, onPress: onReplace, disabled },
    { label: 'Replace all', icon: ReplaceAll, onPress: onReplaceAll, disabled },
  ];
  return (
    <>
      {actions.map(({ icon, ...action }) =>
        hasTextLabels ? (
          <Button key={action.label} {...action} />
        ) : (
          <IconButton key={action.label} icon={icon} {...action} />
        ),
      )}
    </>
  );
}
