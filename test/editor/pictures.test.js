import { act, render } from '@testing-library/react-native';
import { makeMutable } from 'react-native-reanimated';
import PictureCanvas from '../../src/components/canvas/PictureCanvas.js';

const mockCanvas = { shown: null };
const mockPicture = (name) => ({ name, dispose: jest.fn() });

jest.mock('@shopify/react-native-skia', () => ({
  Canvas: ({ children }) => children,
  Picture({ picture }) {
    Object.assign(mockCanvas, { shown: picture });
    return null;
  },
}));
jest.mock('../../src/components/canvas/drawing.js', () => ({
  recordPicture: () => mockPicture('empty'),
}));
jest.useFakeTimers();

const settle = () => act(() => jest.advanceTimersByTimeAsync(100));

test.each(['a prop', 'a shared value'])(
  'each picture given as %s is disposed once replaced, and an empty one is left',
  async (form) => {
    const pictures = ['first', 'second'].map(mockPicture);
    const disposals = () => pictures.map(({ dispose }) => dispose.mock.calls.length);
    const shared = form === 'a shared value' && makeMutable(pictures[0]);
    const screen = render(<PictureCanvas picture={shared || pictures[0]} />);
    await settle();
    expect(disposals()).toEqual([0, 0]);

    if (shared) shared.set(pictures[1]);
    else screen.rerender(<PictureCanvas picture={pictures[1]} />);
    await settle();
    expect([mockCanvas.shown.get().name, disposals()]).toEqual(['second', [1, 0]]);

    screen.unmount();
    await settle();
    expect([mockCanvas.shown.get().name, disposals()]).toEqual(['empty', [1, 1]]);
  },
);
