import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useMemo, type ComponentProps, type ReactElement } from 'react';

import { useTheme } from '../styles/theme';

/** A navigation container in the app's colours, so that no transition shows a white ground. */
export function NavigationRoot(
  props: ComponentProps<typeof NavigationContainer<ReactNavigation.RootParamList>>,
): ReactElement {
  const { scheme, colors } = useTheme();
  const theme = useMemo(() => {
    const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
    return {
      ...baseTheme,
      colors: { ...baseTheme.colors, background: colors.background, primary: colors.brand },
    };
  }, [scheme, colors]);
  return <NavigationContainer theme={theme} {...props} />;
}
