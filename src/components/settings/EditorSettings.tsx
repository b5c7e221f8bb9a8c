import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { FONT_SIZE_RANGE } from '../../settings/model';
import { settingsChanged } from '../../settings/settingsSlice';
import { useAppDispatch, useAppSelector, useServices } from '../../store/hooks';
import { space } from '../../theme/tokens';
import Card from '../Card';
import ModeControl from '../ModeControl';
import OptionRow from '../OptionRow';
import Stepper from '../Stepper';
import ToggleSwitch from '../ToggleSwitch';
import FontSample from './FontSample';

export default function EditorSettings(): ReactElement {
  const dispatch = useAppDispatch();
  const { desktop } = useServices();
  const settings = useAppSelector(state => state.settings);

  return (
    <Card style={styles.card}>
      <FontSample />
      <OptionRow label="Font size">
        <Stepper
          label="font size"
          value={settings.fontSize}
          range={FONT_SIZE_RANGE}
          onChange={fontSize => dispatch(settingsChanged({ fontSize }))}
        />
      </OptionRow>
      <OptionRow label="Monospaced font">
        <ToggleSwitch
          label="Monospaced font"
          isOn={settings.monospace}
          onChange={monospace => dispatch(settingsChanged({ monospace }))}
        />
      </OptionRow>
      <OptionRow label="Default mode">
        <ModeControl
          label="Default mode"
          value={settings.defaultMode}
          onChange={defaultMode => dispatch(settingsChanged({ defaultMode }))}
        />
      </OptionRow>
      {desktop && (
        <OptionRow label="Autosave">
          <ToggleSwitch
            label="Autosave"
            isOn={settings.autosave}
            onChange={autosave => dispatch(settingsChanged({ autosave }))}
          />
        </OptionRow>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: space.lg },
});
