import BellOff from 'lucide-react-native/icons/bell-off';
import X from 'lucide-react-native/icons/x';
import {observer} from 'mobx-react-lite';
import {StyleSheet} from 'react-native';
import {SPACING} from '../../theme/tokens';
import {Button} from '../controls/button';
import {IconButton} from '../controls/icon_button';
import {Banner} from '../layout/banner';
import {useStore} from '../store_context';

/** Shown while the system blocks the notifications of shared boards. */
export const NotificationBanner = observer(function NotificationBanner({
  isDismissible = false,
  style,
}) {
  const {permission} = useStore().notifications;
  if (
    !permission.isBlocking ||
    (isDismissible && permission.isBannerDismissed)
  ) {
    return null;
  }
  return (
    <Banner icon={BellOff} message="Notifications are off" style={style}>
      <Button
        title="Turn on"
        variant="plain"
        isCompact
        onPress={() => permission.enableNotifications()}
        style={isDismissible && styles.narrowButton}
      />
      {isDismissible && (
        <IconButton
          icon={X}
          label="Dismiss"
          tone="secondaryText"
          size={20}
          onPress={() => permission.dismissBanner()}
        />
      )}
    </Banner>
  );
});

const styles = StyleSheet.create({
  narrowButton: {paddingHorizontal: SPACING.xs},
});
