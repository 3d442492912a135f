import Bell from 'lucide-react-native/icons/bell';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import Server from 'lucide-react-native/icons/server';
import {Row} from '../cells/row';
import {Card} from '../layout/card';

/** What a person should know before they share or join a board. */
export function SharingFacts() {
  return (
    <Card>
      <Row
        icon={PencilLine}
        iconTone="accent"
        title="Write together"
        subtitle="Everyone can write, cross off and erase notes."
      />
      <Row
        icon={Bell}
        iconTone="accent"
        title="Know what’s new"
        subtitle="Get notified when a note is added or crossed off."
      />
      <Row
        icon={Server}
        iconTone="accent"
        title="Only this board is shared"
        subtitle="It’s stored on Squeaky’s server. Your private boards never are."
      />
    </Card>
  );
}
