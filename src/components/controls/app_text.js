import {createContext, useContext} from 'react';
import {Text} from 'react-native';
import {FONT_SCALE_CAP, TYPOGRAPHY} from '../../theme/tokens';
import {useColors} from '../../theme/use_colors';

const TITLE_VARIANTS = ['title', 'boardName'];

const IsCappedContext = createContext(false);

/** Applies FONT_SCALE_CAP to every AppText in children, for bars that cannot scroll. */
export function FontScaleCap({children}) {
  return <IsCappedContext value={true}>{children}</IsCappedContext>;
}

/** Text whose variant names a typography token and whose tone names a color token. */
export function AppText({
  variant = 'body',
  tone = 'text',
  align,
  style,
  ...props
}) {
  const colors = useColors();
  const isCapped =
    useContext(IsCappedContext) || TITLE_VARIANTS.includes(variant);
  return (
    <Text
      maxFontSizeMultiplier={isCapped ? FONT_SCALE_CAP : undefined}
      {...props}
      style={[
        TYPOGRAPHY[variant],
        {color: colors[tone], textAlign: align},
        style,
      ]}
    />
  );
}
