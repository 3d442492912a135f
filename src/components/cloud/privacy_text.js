import {StyleSheet, View} from 'react-native';
import {SPACING} from '../../theme/tokens';
import {AppText} from '../controls/app_text';
import {useStore} from '../store_context';
import {PROVIDERS} from './status_text';

export function PrivacyText() {
  const {name} = PROVIDERS[useStore().services.cloudStorage.provider];
  return (
    <View style={styles.paragraphs}>
      <AppText variant="callout">
        Private boards are kept only on your devices and in your own {name}.
        They never go to Squeaky’s server.
      </AppText>
      <AppText variant="callout">
        Shared boards are stored on Squeaky’s server, with their members’ names,
        so that everyone on them sees changes. A board is deleted there when its
        owner stops sharing it.
      </AppText>
      <AppText variant="callout">
        Your notes are never used for ads or analytics.
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  paragraphs: {gap: SPACING.md, padding: SPACING.lg},
});
