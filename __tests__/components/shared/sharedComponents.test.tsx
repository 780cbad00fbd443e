import 'react-native-gesture-handler/jestSetup';
import {NavigationContainer} from '@react-navigation/native';
import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {useState} from 'react';
import {AccessibilityInfo, Image, Modal, Platform} from 'react-native';
import {SafeAreaInsetsContext} from 'react-native-safe-area-context';
import TranslationProvider from '../../../src/components/AppShell/TranslationProvider';
import Avatar from '../../../src/components/shared/Avatar';
import AvatarStack from '../../../src/components/shared/AvatarStack';
import Button from '../../../src/components/shared/Button';
import DoubleTapGuard from '../../../src/components/shared/DoubleTapGuard';
import ErrorNotice from '../../../src/components/shared/ErrorNotice';
import OptionsSheet from '../../../src/components/shared/OptionsSheet';
import TextField from '../../../src/components/shared/TextField';
import {createI18n} from '../../../src/i18n';
import {HOST} from '../../support/fixtures';

const FAMILY_EMOJI = '👨‍👩‍👧‍👦';
const HIDDEN = {includeHiddenElements: true};

beforeEach(() => jest.useFakeTimers());

function renderWithProviders(element) {
  render(
    <TranslationProvider i18n={createI18n('en')}>
      <SafeAreaInsetsContext value={{top: 47, bottom: 34, left: 0, right: 0}}>
        <NavigationContainer>{element}</NavigationContainer>
      </SafeAreaInsetsContext>
    </TranslationProvider>,
  );
}

describe('Button', () => {
  it.each([
    [{}, 1],
    [{isBusy: true}, 0],
    [{isDisabled: true}, 0],
  ])('with props %j calls onPress %i times for a press', (props, expectedCallCount) => {
    const onPress = jest.fn();
    renderWithProviders(<Button label="Post" onPress={onPress} {...props} />);

    fireEvent.press(screen.getByRole('button', {name: 'Post'}));

    expect(onPress).toHaveBeenCalledTimes(expectedCallCount);
  });
});

describe('TextField', () => {
  it.each([140, 141])('counts and retains %i family emoji', count => {
    const value = FAMILY_EMOJI.repeat(count);
    renderWithProviders(<TextField label="Pitch" value={value} counterMax={140} />);

    expect(screen.getByText(`${count}/140`)).toBeOnTheScreen();
    expect(screen.getByLabelText('Pitch')).toHaveDisplayValue(value);
  });
});

describe('ErrorNotice', () => {
  it('announces its message to screen readers', () => {
    renderWithProviders(<ErrorNotice message="Save failed" />);

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Save failed');
  });
});

describe('Avatar', () => {
  it.each([
    ['ava t smith', 'AT'],
    ['Иван', 'И'],
    [`${FAMILY_EMOJI} Lee`, `${FAMILY_EMOJI}L`],
  ])('abbreviates %j to %j', (displayName, expectedInitials) => {
    render(<Avatar user={{id: 'a', displayName, photoUrl: null}} />);

    expect(screen.getByText(expectedInitials, HIDDEN)).toBeOnTheScreen();
  });

  it('loads the small rendition of a photo', () => {
    render(<Avatar user={{id: 'a', displayName: 'Ava', photoUrl: 'https://api.test/media/1'}} />);

    expect(screen.UNSAFE_getByType(Image).props.source.uri).toBe(
      'https://api.test/media/1?variant=small',
    );
  });

  it("mounts a new image for another user's photo", () => {
    render(<Avatar user={HOST} />);
    const previousImage = screen.UNSAFE_getByType(Image).instance;

    screen.rerender(<Avatar user={{...HOST, photoUrl: `${HOST.photoUrl}2`}} />);

    expect(screen.UNSAFE_getByType(Image).instance === previousImage).toBe(false);
  });

  it('counts unlisted users in the overflow of a stack', () => {
    const users = [...'abcdef'].map(id => ({id, displayName: id, photoUrl: null}));
    render(<AvatarStack users={users} totalCount={9} />);

    expect(screen.getByText('+4', HIDDEN)).toBeOnTheScreen();
  });
});

describe('OptionsSheet', () => {
  function OpenMenu({onSelect}) {
    const [isVisible, setIsVisible] = useState(true);
    return (
      <OptionsSheet
        title="Photo"
        isVisible={isVisible}
        onClose={() => setIsVisible(false)}
        options={[{label: 'Camera', onSelect}]}
      />
    );
  }

  // Only iOS emits onDismiss.
  function finishDismissal() {
    if (Platform.OS === 'ios') act(() => screen.UNSAFE_getByType(Modal).props.onDismiss());
  }

  it('calls onSelect once, and on iOS only after the modal is dismissed', () => {
    const onSelect = jest.fn();
    renderWithProviders(<OpenMenu onSelect={onSelect} />);

    fireEvent.press(screen.getByRole('button', {name: 'Camera'}));
    expect(onSelect).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 0 : 1);
    finishDismissal();

    expect(onSelect).toHaveBeenCalledTimes(1);
  });

  it('closes without a selection on a system close request', () => {
    const onSelect = jest.fn();
    renderWithProviders(<OpenMenu onSelect={onSelect} />);

    act(() => screen.UNSAFE_getByType(Modal).props.onRequestClose());
    finishDismissal();

    expect(screen.queryByText('Camera')).toBeNull();
    expect(onSelect).not.toHaveBeenCalled();
  });
});

it.each([
  ['discards a tap at the same point after 300 ms', 300, {pageX: 105, pageY: 705}, 1],
  ['accepts a tap at the same point after 400 ms', 400, {pageX: 100, pageY: 700}, 2],
  ['accepts an immediate tap on an adjacent control', 0, {pageX: 144, pageY: 700}, 2],
  ['accepts an immediate press from a screen reader', 0, {}, 2],
])('DoubleTapGuard %s', (_description, delayMs, nativeEvent, expectedCount) => {
  const onPress = jest.fn();
  renderWithProviders(
    <DoubleTapGuard>
      <Button label="Join" onPress={onPress} />
    </DoubleTapGuard>,
  );

  fireEvent.press(screen.getByText('Join'), {nativeEvent: {pageX: 100, pageY: 700}});
  act(() => jest.advanceTimersByTime(delayMs));
  fireEvent.press(screen.getByText('Join'), {nativeEvent});

  expect(onPress).toHaveBeenCalledTimes(expectedCount);
});
