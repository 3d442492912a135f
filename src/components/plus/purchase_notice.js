import CircleX from 'lucide-react-native/icons/circle-x';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Hourglass from 'lucide-react-native/icons/hourglass';
import SearchX from 'lucide-react-native/icons/search-x';
import Store from 'lucide-react-native/icons/store';
import {Banner} from '../layout/banner';

const BANNERS_BY_NOTICE = {
  cancelled: {
    icon: CircleX,
    message: 'Purchase canceled. You weren’t charged.',
  },
  pending: {
    icon: Hourglass,
    message: 'Waiting for approval. Plus unlocks as soon as it’s approved.',
  },
  nothingToRestore: {
    icon: SearchX,
    message: 'Nothing to restore. This store account hasn’t bought Plus.',
  },
  unreachable: {
    icon: CloudOff,
    message: 'Can’t reach the store. Check your connection and try again.',
  },
  unavailable: {
    icon: Store,
    message:
      'The store isn’t available in this version of Squeaky, so Plus can’t be bought or restored here.',
  },
};

export function PurchaseNotice({notice}) {
  return <Banner {...BANNERS_BY_NOTICE[notice]} />;
}
