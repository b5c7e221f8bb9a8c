import type { ReactElement } from 'react';
import type { SaveState } from '../../document/model';
import { selectSaveState } from '../../document/selectors';
import { useAppSelector } from '../../store/hooks';
import AppText from '../AppText';

const labels: Record<SaveState, string> = {
  saved: 'Saved',
  pending: 'Edited',
  saving: 'Saving…',
  error: 'Not saved',
  conflict: 'Both versions kept',
};

interface SaveStatusProps {
  hasSeparator: boolean;
}

export default function SaveStatus({
  hasSeparator,
}: SaveStatusProps): ReactElement | null {
  const saveState = useAppSelector(selectSaveState);
  const isAutosaveOn = useAppSelector(state => state.settings.autosave);
  if (!saveState) {
    return null;
  }
  return (
    <>
      {hasSeparator && (
        <AppText variant="caption" color="onSurfaceVariant">
          ·
        </AppText>
      )}
      <AppText
        variant="caption"
        color={saveState === 'error' ? 'error' : 'onSurfaceVariant'}
        numberOfLines={1}
      >
        {saveState === 'pending' && !isAutosaveOn
          ? 'Unsaved changes'
          : labels[saveState]}
      </AppText>
    </>
  );
}
