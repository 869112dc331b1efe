import { screen, userEvent } from '@testing-library/react-native';

export async function press(name: string | RegExp): Promise<void> {
  await userEvent.press(await screen.findByRole('button', { name }));
}

export async function fillIn(label: string, text: string): Promise<void> {
  await userEvent.paste(await screen.findByLabelText(label), text);
}

/** The answer buttons that a screen reader would announce as selected. */
export const chosenAnswers = (): string[] =>
  ['Yes', 'Late', 'No'].flatMap(name =>
    screen.queryAllByRole('button', { name, selected: true }).map(() => name),
  );
