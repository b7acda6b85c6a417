// Every icon in the app. They are imported one by one, as Lucide's index would add 2.4 MB.
import Archive from 'lucide-react-native/icons/archive';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Ban from 'lucide-react-native/icons/ban';
import Bell from 'lucide-react-native/icons/bell';
import Bold from 'lucide-react-native/icons/bold';
import BookOpen from 'lucide-react-native/icons/book-open';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Camera from 'lucide-react-native/icons/camera';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import CircleX from 'lucide-react-native/icons/circle-x';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import Clock from 'lucide-react-native/icons/clock';
import Cloud from 'lucide-react-native/icons/cloud';
import Code from 'lucide-react-native/icons/code';
import Coins from 'lucide-react-native/icons/coins';
import Copy from 'lucide-react-native/icons/copy';
import Crown from 'lucide-react-native/icons/crown';
import DatabaseBackup from 'lucide-react-native/icons/database-backup';
import Download from 'lucide-react-native/icons/download';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Eraser from 'lucide-react-native/icons/eraser';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import FileCode from 'lucide-react-native/icons/file-code';
import FileText from 'lucide-react-native/icons/file-text';
import FileUp from 'lucide-react-native/icons/file-up';
import Files from 'lucide-react-native/icons/files';
import Flag from 'lucide-react-native/icons/flag';
import Folder from 'lucide-react-native/icons/folder';
import FolderInput from 'lucide-react-native/icons/folder-input';
import FolderPlus from 'lucide-react-native/icons/folder-plus';
import Funnel from 'lucide-react-native/icons/funnel';
import GitCompare from 'lucide-react-native/icons/git-compare';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import Hash from 'lucide-react-native/icons/hash';
import Heading from 'lucide-react-native/icons/heading';
import Highlighter from 'lucide-react-native/icons/highlighter';
import History from 'lucide-react-native/icons/history';
import Image from 'lucide-react-native/icons/image';
import Info from 'lucide-react-native/icons/info';
import Italic from 'lucide-react-native/icons/italic';
import KeyRound from 'lucide-react-native/icons/key-round';
import Layers from 'lucide-react-native/icons/layers';
import LibraryBig from 'lucide-react-native/icons/library-big';
import Link from 'lucide-react-native/icons/link';
import List from 'lucide-react-native/icons/list';
import ListChecks from 'lucide-react-native/icons/list-checks';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import LogIn from 'lucide-react-native/icons/log-in';
import LogOut from 'lucide-react-native/icons/log-out';
import Merge from 'lucide-react-native/icons/merge';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Mic from 'lucide-react-native/icons/mic';
import Minus from 'lucide-react-native/icons/minus';
import MonitorDown from 'lucide-react-native/icons/monitor-down';
import Moon from 'lucide-react-native/icons/moon';
import MousePointer2 from 'lucide-react-native/icons/mouse-pointer-2';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Palette from 'lucide-react-native/icons/palette';
import Pause from 'lucide-react-native/icons/pause';
import PenLine from 'lucide-react-native/icons/pen-line';
import Pencil from 'lucide-react-native/icons/pencil';
import Play from 'lucide-react-native/icons/play';
import Plus from 'lucide-react-native/icons/plus';
import Printer from 'lucide-react-native/icons/printer';
import RectangleHorizontal from 'lucide-react-native/icons/rectangle-horizontal';
import Redo2 from 'lucide-react-native/icons/redo-2';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Scissors from 'lucide-react-native/icons/scissors';
import Search from 'lucide-react-native/icons/search';
import Send from 'lucide-react-native/icons/send';
import Server from 'lucide-react-native/icons/server';
import Shapes from 'lucide-react-native/icons/shapes';
import Share from 'lucide-react-native/icons/share';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import Shuffle from 'lucide-react-native/icons/shuffle';
import Sigma from 'lucide-react-native/icons/sigma';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Square from 'lucide-react-native/icons/square';
import SquareCheckBig from 'lucide-react-native/icons/square-check-big';
import Star from 'lucide-react-native/icons/star';
import Sun from 'lucide-react-native/icons/sun';
import Table from 'lucide-react-native/icons/table';
import Tag from 'lucide-react-native/icons/tag';
import Target from 'lucide-react-native/icons/target';
import Timer from 'lucide-react-native/icons/timer';
import Trash2 from 'lucide-react-native/icons/trash-2';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Type from 'lucide-react-native/icons/type';
import Undo2 from 'lucide-react-native/icons/undo-2';
import Unlink from 'lucide-react-native/icons/unlink';
import UserRound from 'lucide-react-native/icons/user-round';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import X from 'lucide-react-native/icons/x';
import Zap from 'lucide-react-native/icons/zap';

import { usePalette } from '../../theme';
import { inkColor, type InkColor } from './text';

const ICONS = {
  add: Plus,
  alert: TriangleAlert,
  archive: Archive,
  arrowDown: ArrowDown,
  arrowRight: ArrowRight,
  arrowUp: ArrowUp,
  back: ChevronLeft,
  backup: DatabaseBackup,
  bell: Bell,
  bold: Bold,
  book: BookOpen,
  calendar: CalendarDays,
  camera: Camera,
  chart: ChartColumn,
  chat: MessageCircle,
  check: Check,
  checkup: ClipboardCheck,
  chevronDown: ChevronDown,
  chevronRight: ChevronRight,
  chevronUp: ChevronUp,
  clock: Clock,
  close: X,
  cloud: Cloud,
  code: Code,
  coins: Coins,
  compare: GitCompare,
  copy: Copy,
  crown: Crown,
  download: Download,
  edit: Pencil,
  eraser: Eraser,
  error: CircleAlert,
  exam: GraduationCap,
  eye: Eye,
  eyeOff: EyeOff,
  file: FileText,
  fileCode: FileCode,
  files: Files,
  filter: Funnel,
  flag: Flag,
  folder: Folder,
  folderAdd: FolderPlus,
  folderMove: FolderInput,
  formula: Sigma,
  heading: Heading,
  highlighter: Highlighter,
  history: History,
  ignore: Ban,
  image: Image,
  import: FileUp,
  info: Info,
  install: MonitorDown,
  italic: Italic,
  key: KeyRound,
  library: LibraryBig,
  link: Link,
  list: List,
  listNumbered: ListOrdered,
  merge: Merge,
  microphone: Mic,
  minus: Minus,
  moon: Moon,
  more: Ellipsis,
  note: NotebookPen,
  offline: WifiOff,
  palette: Palette,
  partial: CircleMinus,
  paste: ClipboardPaste,
  pause: Pause,
  pen: PenLine,
  play: Play,
  pointer: MousePointer2,
  print: Printer,
  quick: Zap,
  redo: Redo2,
  reference: Hash,
  refresh: RefreshCw,
  restore: RotateCcw,
  review: ListChecks,
  right: CircleCheck,
  search: Search,
  select: SquareCheckBig,
  send: Send,
  server: Server,
  settings: SlidersHorizontal,
  shapes: Shapes,
  share: Share,
  shuffle: Shuffle,
  signIn: LogIn,
  signOut: LogOut,
  sort: ArrowUpDown,
  sparkles: Sparkles,
  split: Scissors,
  star: Star,
  stop: Square,
  storage: HardDrive,
  store: ShoppingBag,
  sun: Sun,
  table: Table,
  tag: Tag,
  tape: RectangleHorizontal,
  target: Target,
  text: Type,
  timer: Timer,
  trash: Trash2,
  undo: Undo2,
  ungraded: CircleDashed,
  unlink: Unlink,
  user: UserRound,
  workspace: Layers,
  wrong: CircleX,
};

export type IconName = keyof typeof ICONS;

interface IconProps {
  name: IconName;
  size?: number;
  color?: InkColor;
  /** Solid in place of outlined, as for a favourite's star. */
  filled?: boolean;
}

/** Decoration only: the control or text beside it carries the label. */
export function Icon({ name, size = 20, color = 'text', filled = false }: IconProps) {
  const Glyph = ICONS[name];
  const colors = usePalette();
  const ink = inkColor(colors, color);
  // Orange is brown at the strength of text, so a star takes the vivid shade inside its outline.
  const inside = name === 'star' ? colors.tones.partial.vivid : ink;
  return <Glyph aria-hidden size={size} color={ink} fill={filled ? inside : 'none'} style={KEEP_SIZE} />;
}

const KEEP_SIZE = { flexShrink: 0 };
