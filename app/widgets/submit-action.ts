import { createContext } from 'react';
import type { ButtonProps } from './Button.tsx';

/** Lets a form put its submit button in the footer of the enclosing dialog or screen. */
export const SetSubmitAction = createContext<((action: ButtonProps | undefined) => void) | null>(
  null,
);
