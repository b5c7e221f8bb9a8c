import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowDownFromLine from 'lucide-react-native/icons/arrow-down-from-line';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowRightToLine from 'lucide-react-native/icons/arrow-right-to-line';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import BetweenHorizontalStart from 'lucide-react-native/icons/between-horizontal-start';
import BetweenVerticalStart from 'lucide-react-native/icons/between-vertical-start';
import Columns3 from 'lucide-react-native/icons/columns-3';
import Rows3 from 'lucide-react-native/icons/rows-3';
import Table from 'lucide-react-native/icons/table';
import TextAlignCenter from 'lucide-react-native/icons/text-align-center';
import TextAlignEnd from 'lucide-react-native/icons/text-align-end';
import TextAlignStart from 'lucide-react-native/icons/text-align-start';
import Trash2 from 'lucide-react-native/icons/trash-2';
import {
  BOLD_ITEM,
  ITALIC_ITEM,
  OTHER_INLINE_ITEMS,
  REDO_ITEM,
} from './textItems';
import {
  defineCommand,
  defineMenu,
  defineToggle,
  type ToolbarItem,
} from './toolbarItem';

export const TABLE_ITEMS: ToolbarItem[] = [
  defineMenu('Insert row', BetweenHorizontalStart, [
    defineCommand('Row above', ArrowUp, 'insertRowAbove'),
    defineCommand('Row below', ArrowDown, 'insertRowBelow'),
  ]),
  defineMenu('Insert column', BetweenVerticalStart, [
    defineCommand('Column before', ArrowLeft, 'insertColumnBefore'),
    defineCommand('Column after', ArrowRight, 'insertColumnAfter'),
  ]),
  defineMenu('Align column', TextAlignStart, [
    defineToggle('Align left', TextAlignStart, 'alignLeft'),
    defineToggle('Align center', TextAlignCenter, 'alignCenter'),
    defineToggle('Align right', TextAlignEnd, 'alignRight'),
  ]),
  BOLD_ITEM,
  defineMenu('Delete', Trash2, [
    defineCommand('Delete row', Rows3, 'deleteRow'),
    defineCommand('Delete column', Columns3, 'deleteColumn'),
    defineCommand('Delete table', Table, 'deleteTable'),
  ]),
  defineCommand('Next cell', ArrowRightToLine, 'selectNextCell'),
  defineCommand('Leave table', ArrowDownFromLine, 'exitTable'),
  ITALIC_ITEM,
  ...OTHER_INLINE_ITEMS,
  REDO_ITEM,
];
