import {StyleSheet, View} from 'react-native';
import {AppText} from '../controls/app_text';
import {PlusHero} from './plus_hero';

/** The name of Plus and a message, below its picture if heroWidth is not 0. */
export function PlusHeading({heroWidth, message}) {
  return (
    <View style={styles.heading}>
      {heroWidth > 0 && <PlusHero width={heroWidth} />}
      <AppText role="heading" variant="title" align="center">
        Squeaky Plus
      </AppText>
      <AppText
        aria-live="polite"
        variant="callout"
        tone="secondaryText"
        align="center">
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({heading: {gap: 2}});
