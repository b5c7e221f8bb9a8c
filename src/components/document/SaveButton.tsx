import Save from 'lucide-react-native/icons/save';
import type { ReactElement } from 'react';
import { saveActiveDocument } from '../../document/saveDocument';
import { selectIsActiveDocumentDirty } from '../../document/selectors';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import IconButton from '../IconButton';

export default function SaveButton(): ReactElement {
  const dispatch = useAppDispatch();
  const isDirty = useAppSelector(selectIsActiveDocumentDirty);
  return (
    <IconButton
      icon={Save}
      label="Save"
      disabled={!isDirty}
      onPress={() => void dispatch(saveActiveDocument())}
    />
  );
}
