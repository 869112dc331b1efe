import AsyncStorage from '@react-native-async-storage/async-storage';
import { createContext, useEffect, useMemo, useState, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { ThemeProvider } from 'styled-components/native';
import { useRequiredContext } from '../contexts/required-context.ts';
import { DARK, LIGHT } from './palettes.ts';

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

  // Drawing before the choice is read would flash the wrong palette.
  if (!value) return null;
  const isLight = (choice === 'system' ? system : choice) === 'light';
  return (
    <ThemeChoiceContext value={value}>
      <ThemeProvider theme={isLight ? LIGHT : DARK}>{children}</ThemeProvider>
    </ThemeChoiceContext>
  );
}

export function useThemeChoice(): ThemeChoiceValue {
  return useRequiredContext(ThemeChoiceContext, 'ThemeChoiceProvider');
}
