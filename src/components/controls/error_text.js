import {useEffect} from 'react';
import {AccessibilityInfo} from 'react-native';
import {AppText} from './app_text';

/** Shows and announces message; renders nothing without one. */
export function ErrorText({message, ...props}) {
  // iOS has no live regions.
  useEffect(() => {
    if (message) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);

  if (!message) {
    return null;
  }
  return (
    <AppText {...props} role="alert" variant="callout" tone="destructive">
      {message}
    </AppText>
  );
}
