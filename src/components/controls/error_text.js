import {AppText} from './app_text';

/** Shows and announces message; renders nothing without one. */
export function ErrorText({message, ...props}) {
  if (!message) {
    return null;
  }
  return (
    <AppText
      {...props}
      role="alert"
      aria-live="polite"
      variant="callout"
      tone="destructive">
      {message}
    </AppText>
  );
}
