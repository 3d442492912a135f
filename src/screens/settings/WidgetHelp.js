import {Screen} from '../../components/layout/screen';

export function WidgetHelpScreen() {
  return <Screen />;
}
