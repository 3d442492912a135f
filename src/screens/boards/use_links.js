import {useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import {hideDialogs} from '../../components/sheets/prompts';
import {useStore} from '../../components/store_context';

/** Passes deep links to the store and shows the destination of each. */
export function useLinks() {
  const {links, services} = useStore();
  const navigation = useNavigation();
  const {pendingLink} = links;

  useEffect(() => services.links.subscribe(links.openUrl), [links, services]);

  useEffect(() => {
    if (pendingLink) {
      hideDialogs().then(() => {
        navigation.popTo('BoardPager');
        const link = links.consumeLink();
        if (link?.type === 'join') {
          navigation.navigate('JoinInvite', {code: link.code});
        }
      });
    }
  }, [links, navigation, pendingLink]);
}
