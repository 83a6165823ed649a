import { screen, userEvent } from '@testing-library/react-native';

export async function pressButton(name: string | RegExp) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

export async function pressButtons(...names: (string | RegExp)[]) {
  for (const name of names) {
    await pressButton(name);
  }
}

export async function pressSwitch(name: string | RegExp) {
  await userEvent.press(await screen.findByRole('switch', { name }));
}
