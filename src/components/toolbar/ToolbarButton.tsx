import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { FormatState } from '../../bridge/formattingApi';
import { useAppSelector } from '../../store/hooks';
import { fontFamily, MIN_TOUCH_TARGET, radius } from '../../theme/tokens';
import AppText from '../AppText';
import Button from '../Button';
import IconButton from '../IconButton';
import Touchable from '../Touchable';
import type { ToolbarItem } from './toolbarItem';

interface ToolbarButtonProps {
  item: ToolbarItem;
  isInMenu?: boolean;
  onPress: (item: ToolbarItem) => void;
}

/** Returns `item` if it is an active toggle, or the active toggle in its menu. */
function findActiveItem(
  item: ToolbarItem,
  formatState: FormatState | null,
): ToolbarItem | undefined {
  return (item.type === 'menu' ? item.items : [item]).find(
    candidate =>
      candidate.type === 'toggle' &&
      formatState?.activeCommands.includes(candidate.command),
  );
}

function isItemDisabled(
  item: ToolbarItem,
  formatState: FormatState | null,
): boolean {
  if (item.type === 'menu') {
    return item.items.every(child => isItemDisabled(child, formatState));
  }
  return Boolean(
    'command' in item && formatState?.disabledCommands.includes(item.command),
  );
}

/** Selects its own state, so that a change of format renders only the buttons that it concerns. */
export default function ToolbarButton({
  item,
  isInMenu = false,
  onPress,
}: ToolbarButtonProps): ReactElement {
  const activeItem = useAppSelector(({ editor }) =>
    findActiveItem(item, editor.formatState),
  );
  const isDisabled = useAppSelector(({ editor }) =>
    isItemDisabled(item, editor.formatState),
  );

  if (item.type === 'symbol') {
    return (
      <Touchable onPress={() => onPress(item)} style={styles.symbolButton}>
        <AppText
          variant="sheetTitle"
          color="onSurfaceVariant"
          style={styles.symbol}
        >
          {item.label}
        </AppText>
      </Touchable>
    );
  }

  const buttonProps = {
    label: item.label,
    icon: activeItem?.type === 'toggle' ? activeItem.icon : item.icon,
    disabled: isDisabled,
    onPress: () => onPress(item),
    style: isDisabled && styles.disabled,
  };
  if (item.type === 'toggle') {
    return <IconButton {...buttonProps} isActive={activeItem !== undefined} />;
  }
  return isInMenu ? (
    <Button {...buttonProps} color="onSurfaceVariant" />
  ) : (
    <IconButton {...buttonProps} isTonal={activeItem !== undefined} />
  );
}

const styles = StyleSheet.create({
  symbolButton: {
    minWidth: MIN_TOUCH_TARGET,
    minHeight: MIN_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.banner,
  },
  symbol: { fontFamily: fontFamily.monospaceBold },
  // A disabled DOM button swallows the mousedown that the toolbar must cancel.
  disabled: { pointerEvents: 'none' },
});
