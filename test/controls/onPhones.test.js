import 'react-native-gesture-handler/jestSetup.js';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform, StyleSheet } from 'react-native';
import App from '../../App.js';
import { LiveText } from '../../src/components/AppText.js';
import BlankSlate from '../../src/components/BlankSlate.js';
import Callout from '../../src/components/Callout.js';
import DialogCard from '../../src/components/DialogCard.js';
import MenuPanel from '../../src/components/MenuPanel.js';
import NumberStepper from '../../src/components/stepper/NumberStepper.js';
import ValueSlider from '../../src/components/ValueSlider.js';
import TextWell from '../../src/components/TextWell.js';
import WideButton from '../../src/components/WideButton.js';
import { noteTouch } from '../../src/hooks/useDeliberatePress.js';
import { useJob } from '../../src/hooks/useJob.js';
import { useResolved } from '../../src/hooks/useResolved.js';
import ScreenStack from '../../src/screens/ScreenStack.js';
import { createQuestionStore } from '../../src/stores/questionStore.js';
import { startKerf } from '../../src/stores/startKerf.js';
import { clearErrorLog, errorLogStore } from '../../src/utils/recordError.js';
import { createMemoryFiles } from '../fakes/memoryFiles.js';

jest.mock('../../src/screens/ScreenStack.js', () => jest.fn());
jest.mock('../../src/stores/startKerf.js', () => ({ startKerf: jest.fn() }));
jest.mock('expo-font', () => ({ ...jest.requireActual('expo-font'), useFonts: () => [true] }));
jest.mock('expo-localization', () => ({ useLocales: () => [{ languageCode: 'ru' }] }));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.useFakeTimers();

const announce = AccessibilityInfo.announceForAccessibilityWithOptions;
const wait = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));
const logged = () => errorLogStore.getState().entries.map(({ details }) => details.split('\n')[0]);
const styleOf = (node) => StyleSheet.flatten(node.props.style) ?? {};
const fail = async () => null.rows;

function viewsAround(node) {
  if (!node.parent) return [];
  return [...(node.parent.type === 'View' ? [node.parent] : []), ...viewsAround(node.parent)];
}

/** Runs the app in Russian, with `content` in place of its screens. Returns what changes that. */
async function show(content) {
  const platform = { files: createMemoryFiles() };
  async function change(next, draw = screen.rerender) {
    ScreenStack.mockReturnValue(next);
    draw(<App platform={platform} />);
    await wait(0);
  }
  await change(content, render);
  return change;
}

let touchedAt = 0;

/** A finger lands on `node`, on the spot of the last one and `after` so many milliseconds. */
function land(node, after) {
  const event = { nativeEvent: { pageX: 90, pageY: 90, timestamp: (touchedAt += after) } };
  noteTouch(event);
  viewsAround(node).forEach(({ props }) => props.onStartShouldSetResponderCapture?.(event));
  return event;
}

function FailingJob() {
  const { run } = useJob();
  return <WideButton label="Start" onPress={() => run(fail)} />;
}

beforeEach(() => {
  startKerf.mockResolvedValue({ questionStore: createQuestionStore() });
  announce.mockClear();
  clearErrorLog();
});

describe.each(['ios', 'android'])('on %s', (system) => {
  beforeEach(() => void jest.replaceProperty(Platform, 'OS', system));

  async function expectSaid(words) {
    await wait(1000);
    const said = announce.mock.calls.map(([text]) => text);
    expect(said).toEqual(system === 'ios' ? [expect.stringMatching(words)] : []);
    const region = viewsAround(screen.getByText(words)).find(({ props }) => props['aria-live']);
    expect(region.props).toMatchObject({ 'aria-live': 'polite', collapsable: false });
  }

  test.each([
    ['a verdict', (text) => <Callout text={text} />],
    ['a result', (text) => <BlankSlate title={text} />],
    ['a remark', (text) => <LiveText>{text}</LiveText>],
  ])('%s is read out once it rests', async (_name, draw) => {
    const change = await show(draw('3 frames'));
    await change(draw('32 frames'));
    await expectSaid(/32 frames/);
  });

  test('a notice is read out', async () => {
    await show(<FailingJob />);
    await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Start' })));
    await expectSaid(/непредвиденной ошибки/);
  });

  test('a number field has a Russian Done key, a plain border, and says when it clamps', async () => {
    const field = (value) => (
      <NumberStepper label="Right" value={value} min={1} max={256} onChange={() => {}} />
    );
    const change = await show(field(32));
    const input = screen.getByLabelText('Right');
    const shielded = () => viewsAround(input).some((v) => styleOf(v).pointerEvents === 'box-only');
    expect(input.props.inputAccessoryViewButtonLabel).toBe('Готово');
    expect(shielded()).toBe(system === 'android');

    act(() => input.props.onFocus());
    expect(shielded()).toBe(false);
    expect(JSON.stringify(screen.toJSON())).not.toMatch(/"boxShadow":"inset/);
    fireEvent.changeText(input, '999');
    await change(field(256));
    await expectSaid(/Не больше 256/);
  });

  test('a step, which leaves the field focused, starts from the number that it shows', async () => {
    const onChange = jest.fn();
    await show(<NumberStepper label="Right" value={384} min={1} max={512} onChange={onChange} />);
    const input = screen.getByLabelText('Right');
    act(() => input.props.onFocus());
    fireEvent(input, 'keyPress', { nativeEvent: { key: 'Backspace' } });
    fireEvent.changeText(input, '38');
    fireEvent.press(screen.getByLabelText('Увеличить: Right'));
    expect(onChange.mock.calls).toEqual([[39]]);
  });

  test('the slider hands its name and value to the native view', async () => {
    await show(<ValueSlider label="Speed" value={12} valueText="12 fps" min={1} max={60} />);
    expect(screen.getByLabelText('Speed').props).toMatchObject({
      accessibilityLabel: 'Speed',
      accessibilityValue: { min: 1, max: 60, now: 12, text: '12 fps' },
    });
  });

  test.each([
    ['the rest of a double tap', 150, 0],
    ['a tap of its own', 600, 1],
  ])('a slider and a field that the system has given %s', async (_name, after, taken) => {
    const onChange = jest.fn();
    await show(
      <>
        <WideButton label="Open" onPress={() => {}} />
        <ValueSlider label="Speed" value={12} min={1} max={60} onChange={onChange} />
        <TextWell label="Name" />
      </>,
    );
    const [button, slider] = [screen.getByText('Open'), screen.getByLabelText('Speed')];
    fireEvent.press(button, land(button, 1000));

    land(slider, after);
    for (const event of ['onRNCSliderValueChange', 'onRNCSliderSlidingComplete']) {
      act(() => slider.props[event]({ nativeEvent: { value: 40 } }));
    }
    expect(onChange).toHaveBeenCalledTimes(taken);
    expect(screen.getByLabelText('Speed') === slider).toBe(taken === 1);

    const [field, target] = [screen.getByLabelText('Name'), { blur: jest.fn() }];
    land(field, 10);
    viewsAround(field).forEach(({ props }) => props.onFocus?.({ target }));
    expect(target.blur).toHaveBeenCalledTimes(1 - taken);
  });

  test.each([
    ['a dialog', <DialogCard key={0} title="Title" />, 320, 568, { width: 304, maxHeight: 552 }],
    ['a dialog', <DialogCard key={0} title="Title" />, 844, 180, { width: 358, maxHeight: 164 }],
    [
      'a menu',
      <MenuPanel key={0} title="Title" items={[]} />,
      844,
      390,
      { width: 480, maxHeight: 382 },
    ],
  ])('%s is sized in plain numbers, case %#', async (_name, overlay, width, height, expected) => {
    await show(overlay);
    const surface = screen.getByTestId('modal-surface');
    fireEvent(surface, 'layout', { nativeEvent: { layout: { width, height } } });
    const outer = system === 'ios' ? viewsAround(surface)[0] : surface;
    expect({ width: styleOf(outer).width, maxHeight: styleOf(surface).maxHeight }).toEqual(
      expected,
    );
    expect(styleOf(surface).maxWidth).toBeUndefined();
  });
});

describe('an unexpected error is recorded', () => {
  const CAUSE = /^TypeError: Cannot read prop/;

  async function expectDetails() {
    expect(logged()).toEqual([expect.stringMatching(CAUSE)]);
    expect(screen.queryByText(/мест[оа]/)).toBeNull();
    fireEvent.press(screen.getByText('Подробности'));
    await wait(0);
    expect(screen.getByText(CAUSE).props.selectable).toBe(true);
  }

  test('in a job, whose notice leads to the details', async () => {
    await show(<FailingJob />);
    await act(async () => fireEvent.press(screen.getByText('Start')));
    await expectDetails();
  });

  test('in a hint, which stays away', async () => {
    const Hint = () => <LiveText>{useResolved(fail) ?? 'No hint'}</LiveText>;
    await show(<Hint />);
    expect(screen.getByText('No hint')).toBeOnTheScreen();
    expect(logged()).toEqual([expect.stringMatching(CAUSE)]);
  });

  test('at the start', async () => {
    startKerf.mockImplementation(fail);
    await show(null);
    await expectDetails();
  });

  test('in a screen, which gives way until it is retried', async () => {
    const complaints = jest.spyOn(console, 'error').mockImplementation(() => {});
    const Broken = jest.fn(() => null.rows);
    await show(<Broken />);
    complaints.mockRestore();
    await expectDetails();

    Broken.mockReturnValue(<LiveText>Projects</LiveText>);
    fireEvent.press(screen.getByText('Повторить'));
    expect(screen.getByText('Projects')).toBeOnTheScreen();
  });
});
