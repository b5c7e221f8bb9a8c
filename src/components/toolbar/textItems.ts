import Bold from 'lucide-react-native/icons/bold';
import Camera from 'lucide-react-native/icons/camera';
import Code from 'lucide-react-native/icons/code';
import Heading from 'lucide-react-native/icons/heading';
import Heading1 from 'lucide-react-native/icons/heading-1';
import Heading2 from 'lucide-react-native/icons/heading-2';
import Heading3 from 'lucide-react-native/icons/heading-3';
import Heading4 from 'lucide-react-native/icons/heading-4';
import Heading5 from 'lucide-react-native/icons/heading-5';
import Heading6 from 'lucide-react-native/icons/heading-6';
import Image from 'lucide-react-native/icons/image';
import Italic from 'lucide-react-native/icons/italic';
import Link from 'lucide-react-native/icons/link';
import List from 'lucide-react-native/icons/list';
import ListChecks from 'lucide-react-native/icons/list-checks';
import ListIndentDecrease from 'lucide-react-native/icons/list-indent-decrease';
import ListIndentIncrease from 'lucide-react-native/icons/list-indent-increase';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import Redo2 from 'lucide-react-native/icons/redo-2';
import Sigma from 'lucide-react-native/icons/sigma';
import SquareCode from 'lucide-react-native/icons/square-code';
import Strikethrough from 'lucide-react-native/icons/strikethrough';
import Superscript from 'lucide-react-native/icons/superscript';
import Table from 'lucide-react-native/icons/table';
import TextQuote from 'lucide-react-native/icons/text-quote';
import Undo2 from 'lucide-react-native/icons/undo-2';
import Workflow from 'lucide-react-native/icons/workflow';
import {
  defineCommand,
  defineMenu,
  defineToggle,
  type ToolbarItem,
} from './toolbarItem';

export const UNDO_ITEM = defineCommand('Undo', Undo2, 'undo');
export const REDO_ITEM = defineCommand('Redo', Redo2, 'redo');
export const BOLD_ITEM = defineToggle('Bold', Bold, 'toggleBold');
export const ITALIC_ITEM = defineToggle('Italic', Italic, 'toggleItalic');
export const OTHER_INLINE_ITEMS = [
  defineToggle('Link', Link, 'toggleLink'),
  defineToggle('Strikethrough', Strikethrough, 'toggleStrikethrough'),
  defineToggle('Code', Code, 'toggleCode'),
];

/** The first six fit a phone without scrolling. */
export const TEXT_ITEMS: ToolbarItem[] = [
  defineMenu('Insert', Plus, [
    defineCommand('Table', Table, 'insertTable'),
    { type: 'photo', label: 'Photo', icon: Image, source: 'library' },
    { type: 'photo', label: 'Camera', icon: Camera, source: 'camera' },
    defineCommand('Code block', SquareCode, 'insertCodeBlock'),
    defineCommand('Math', Sigma, 'insertMath'),
    defineCommand('Diagram', Workflow, 'insertDiagram'),
    defineCommand('Footnote', Superscript, 'insertFootnote'),
    defineCommand('Rule', Minus, 'insertRule'),
  ]),
  defineMenu('Heading', Heading, [
    defineToggle('Heading 1', Heading1, 'toggleHeading1'),
    defineToggle('Heading 2', Heading2, 'toggleHeading2'),
    defineToggle('Heading 3', Heading3, 'toggleHeading3'),
    defineToggle('Heading 4', Heading4, 'toggleHeading4'),
    defineToggle('Heading 5', Heading5, 'toggleHeading5'),
    defineToggle('Heading 6', Heading6, 'toggleHeading6'),
  ]),
  BOLD_ITEM,
  ITALIC_ITEM,
  defineToggle('Bulleted list', List, 'toggleBulletList'),
  defineToggle('Task list', ListChecks, 'toggleTaskList'),
  defineToggle('Numbered list', ListOrdered, 'toggleNumberedList'),
  defineCommand('Indent', ListIndentIncrease, 'indentLines'),
  defineCommand('Outdent', ListIndentDecrease, 'outdentLines'),
  ...OTHER_INLINE_ITEMS,
  defineToggle('Quote', TextQuote, 'toggleQuote'),
  REDO_ITEM,
];

/** Starts with the symbols that LaTeX needs most, which a phone's keyboard keeps two layers deep. */
export const MATH_ITEMS: ToolbarItem[] = [
  ...['\\', '{', '}', '^', '_'].map(label => ({
    type: 'symbol' as const,
    label,
  })),
  ...TEXT_ITEMS,
];
