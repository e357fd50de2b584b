import { fireEventAsync, screen } from '@testing-library/react-native';
import { ScreenStackItem } from 'react-native-screens';

/** Sends the event of the native header's back button, which has no element under Jest. */
export async function pressBackButton() {
  const topScreen = screen.UNSAFE_getAllByType(ScreenStackItem).at(-1);
  await fireEventAsync(topScreen, 'headerBackButtonClicked');
}
