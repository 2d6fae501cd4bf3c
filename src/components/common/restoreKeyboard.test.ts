import { Keyboard } from 'react-native';
import { restoreKeyboard } from './restoreKeyboard';

const mockCommands: string[] = [];

jest.mock('react-native', () => ({
  Keyboard: { isVisible: jest.fn() },
  Platform: { OS: 'android' },
  TextInput: {
    State: {
      currentlyFocusedInput: () => ({ blur: () => mockCommands.push('blur'), focus: () => mockCommands.push('focus') }),
    },
  },
}));
jest.useFakeTimers();

function listInputCommands({ isKeyboardVisible }: { isKeyboardVisible: boolean }) {
  jest.mocked(Keyboard.isVisible).mockReturnValue(isKeyboardVisible);
  restoreKeyboard();
  jest.runAllTimers();
  return mockCommands.splice(0);
}

it('focuses the focused input again when its keyboard is hidden', () => {
  expect(listInputCommands({ isKeyboardVisible: false })).toEqual(['blur', 'focus']);
});

it('does not blur an input whose keyboard is visible', () => {
  expect(listInputCommands({ isKeyboardVisible: true })).toEqual([]);
});
