import AsyncStorage from '@react-native-async-storage/async-storage';
import { createContext, useEffect, useMemo, useState, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { ThemeProvider } from 'styled-components/native';
import { useRequiredContext } from '../contexts/required-context.ts';
import { DARK, LIGHT } from './palettes.ts';
import { useFontScale } from './use-font-scale.ts';

const LARGE_TEXT_SCALE = 1.2;

export const THEME_CHOICES = ['dark', 'light', 'system'] as const;
export type ThemeChoice = (typeof THEME_CHOICES)[number];

interface ThemeChoiceValue {
  choice: ThemeChoice;
  choose(choice: ThemeChoice): void;
}

export const THEME_STORAGE_KEY = 'ripieno.theme';
const ThemeChoiceContext = createContext<ThemeChoiceValue | null>(null);

export function ThemeChoiceProvider({ children }: { children: ReactNode }): ReactNode {
  const [choice, setChoice] = useState<ThemeChoice>();
  const system = useColorScheme();

  useEffect(() => {
    AsyncStorage.getItem(THEME_STORAGE_KEY).then(
      stored => setChoice(THEME_CHOICES.find(known => known === stored) ?? 'dark'),
      () => setChoice('dark'),
    );
  }, []);

  const value = useMemo(() => {
    const choose = (next: ThemeChoice): void => {
      setChoice(next);
      void AsyncStorage.setItem(THEME_STORAGE_KEY, next);
    };
    return choice && { choice, choose };
  }, [choice]);

  const isLight = (choice === 'system' ? system : choice) === 'light';
  const hasLargeText = useFontScale() >= LARGE_TEXT_SCALE;
  const theme = useMemo(
    () => ({ ...(isLight ? LIGHT : DARK), hasLargeText }),
    [isLight, hasLargeText],
  );

  // Drawing before the choice is read would flash the wrong palette.
  if (!value) return null;
  return (
    <ThemeChoiceContext value={value}>
      <ThemeProvider theme={theme}>{children}</ThemeProvider>
    </ThemeChoiceContext>
  );
}

export function useThemeChoice(): ThemeChoiceValue {
  return useRequiredContext(ThemeChoiceContext, 'ThemeChoiceProvider');
}
