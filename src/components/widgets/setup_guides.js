import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Lock from 'lucide-react-native/icons/lock';
import Pointer from 'lucide-react-native/icons/pointer';
import Settings2 from 'lucide-react-native/icons/settings-2';

const IOS_GUIDES = [
  {
    icon: LayoutGrid,
    title: 'Home Screen',
    summary: 'Page through a board and cross notes off.',
    steps: [
      'Touch and hold an empty spot on the Home Screen.',
      'Tap Edit, then Add Widget. On iOS 17, tap +.',
      'Search for Squeaky, pick a size and tap Add Widget.',
      'To choose a board, touch and hold the widget and tap Edit Widget.',
    ],
  },
  {
    icon: Lock,
    title: 'Lock Screen',
    summary: 'Start a note on the board you used last.',
    steps: [
      'Touch and hold the Lock Screen, then tap Customize.',
      'Choose the Lock Screen and tap Add Widgets.',
      'Tap Squeaky, then New note.',
    ],
  },
  {
    icon: Settings2,
    title: 'Control Center',
    summary: 'Start a note from any app. Needs iOS 18 or later.',
    steps: [
      'Open Control Center and tap + at the top.',
      'Tap Add a Control.',
      'Search for Squeaky and tap New note.',
    ],
  },
];

const ANDROID_GUIDES = [
  {
    icon: LayoutGrid,
    title: 'Home screen',
    summary: 'Page through a board and cross notes off.',
    steps: [
      'Touch and hold an empty spot on the home screen, then tap Widgets.',
      'Find Squeaky and drag its widget to the home screen.',
      'Choose one board or all boards.',
      'To fit more notes, touch and hold the widget and drag its edges.',
    ],
  },
  {
    icon: Settings2,
    title: 'Quick Settings',
    summary: 'Start a note from any app or the lock screen.',
    steps: [
      'Swipe down twice from the top of the screen.',
      'Tap the pencil to edit your tiles.',
      'Drag New note in among them.',
    ],
  },
  {
    icon: Pointer,
    title: 'Shortcut',
    summary: 'Start a note on the board you used last.',
    steps: [
      'Touch and hold the Squeaky icon.',
      'Tap New note, or drag it to the home screen to keep it there.',
    ],
  },
];

/** Returns the steps that add each widget and control on platformName. */
export function getSetupGuides(platformName) {
  return platformName === 'android' ? ANDROID_GUIDES : IOS_GUIDES;
}
