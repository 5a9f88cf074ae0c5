import { Appearance, StyleSheet } from 'react-native';
import { create } from 'zustand';

import { palettes, type Colors, type Scheme } from './colors';

function systemScheme(): Scheme {
  return Appearance.getColorScheme() === 'dark' ? 'dark' : 'light';
}

// One system listener serves every component; `useColorScheme` would add one for each.
const useSchemeStore = create<Scheme>(systemScheme);
Appearance.addChangeListener(() => useSchemeStore.setState(systemScheme(), true));

export function useScheme(): Scheme {
  return useSchemeStore();
}

export function useColors(): Colors {
  return palettes[useScheme()];
}

/** Returns a hook for a style sheet that is built once per colour scheme. */
export function makeStyles<Sheet extends StyleSheet.NamedStyles<Sheet>>(
  describe: (colors: Colors) => Sheet & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Sheet {
  const sheets: Partial<Record<Scheme, Sheet>> = {};

  function sheetFor(scheme: Scheme): Sheet {
    return (sheets[scheme] ??= StyleSheet.create<Sheet>(describe(palettes[scheme])));
  }

  return function useStyles(): Sheet {
    // The compiler would hoist this hook out of the closure that holds its sheets.
    'use no memo';
    return sheetFor(useScheme());
  };
}
