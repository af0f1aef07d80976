import { createContext, useContext, useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useColorScheme, type TextStyle } from 'react-native';
import { GAP, LARGER_TEXT_SCALE, MAX_TEXT_SCALE, PALETTES, type Palette } from './tokens';
import { useViewport } from './viewport';

export interface Look {
  palette: Palette;
  dark: boolean;
  /** How much larger than standard the text is, by the phone's setting and the app's together. */
  scale: number;
  /** The width of a page between its margins. */
  contentWidth: number;
  /** Too narrow, for text this large, to set things side by side. */
  cramped: boolean;
}

const LookContext = createContext<Look | null>(null);

export function LookProvider({
  largerText,
  children,
}: {
  largerText: boolean;
  children: ReactNode;
}): ReactElement {
  const dark = useColorScheme() === 'dark';
  const { textScale, width } = useViewport();
  const look = useMemo((): Look => {
    const scale = Math.min(MAX_TEXT_SCALE, Math.max(1, textScale) * (largerText ? LARGER_TEXT_SCALE : 1));
    const palette = PALETTES[`${dark ? 'dark' : 'light'}${largerText ? 'Strong' : ''}`];
    return { palette, dark, scale, contentWidth: width - 2 * GAP.large, cramped: width / scale < 335 };
  }, [dark, textScale, width, largerText]);
  return <LookContext value={look}>{children}</LookContext>;
}

export function useLook(): Look {
  return useContext(LookContext)!;
}

/** Makes a hook for styles that depend on the look. They are built once for each look. */
export function stylesFor<T extends StyleSheet.NamedStyles<T>>(build: (look: Look) => T): () => T {
  const built = new WeakMap<Look, T>();
  return function useStyles() {
    const look = useLook();
    if (!built.has(look)) built.set(look, StyleSheet.create(build(look)));
    return built.get(look)!;
  };
}

/** As `stylesFor`, with one style for each name of a set of tokens. */
export function variantsOf<Name extends string>(
  tokens: Record<Name, unknown>,
  build: (name: Name, look: Look) => TextStyle,
): () => Record<Name, TextStyle> {
  const names = Object.keys(tokens) as Name[];
  return stylesFor((look) => Object.fromEntries(names.map((name) => [name, build(name, look)]))) as never;
}

/** Each colour as a background. */
export const useFills = variantsOf(PALETTES.light, (colour, { palette }) => ({
  backgroundColor: palette[colour],
}));
