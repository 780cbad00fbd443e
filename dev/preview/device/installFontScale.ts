import {Dimensions, StyleSheet, Text, TextInput, type TextProps} from 'react-native';
import {shallowEqual} from 'react-redux';
import type {FakeDevice} from '../../fakes/FakeDevice';

/** The fields of React's record of a rendered element that lead to its component's props. */
interface Fiber {
  type: unknown;
  memoizedProps: TextProps;
  return: Fiber | null;
}

/** The scaling props never reach the DOM, so they are read from the component that rendered `element`. */
function findTextProps(element: HTMLElement): TextProps | undefined {
  const [, hostFiber] =
    Object.entries(element).find(([key]) => key.startsWith('__reactFiber$')) ?? [];
  let fiber = (hostFiber as Fiber | undefined)?.return;
  while (fiber && typeof fiber.type !== 'string') {
    if (fiber.type === Text || fiber.type === TextInput) return fiber.memoizedProps;
    fiber = fiber.return;
  }
  return undefined;
}

/** Sets the custom properties from which device.css computes the scaled size of `element`. */
function annotateText(element: HTMLElement): void {
  const props = findTextProps(element);
  if (!props) return;
  const style = StyleSheet.flatten(props.style) ?? {};
  // `props` can be those of the previous render, so the sizes are read from the unscaled element.
  delete element.dataset.scaledText;
  const computedStyle = getComputedStyle(element);
  const fontSize = style.fontSize && parseFloat(computedStyle.fontSize);
  const lineHeight = style.lineHeight && parseFloat(computedStyle.lineHeight);
  const maxScale = props.allowFontScaling === false ? 1 : props.maxFontSizeMultiplier;
  // Nested text inherits each property that it does not set, as on a phone.
  if (fontSize) element.style.setProperty('--font-size', `${fontSize}px`);
  if (lineHeight) element.style.setProperty('--line-height', `${lineHeight}px`);
  if (maxScale) element.style.setProperty('--max-font-scale', String(maxScale));
  element.dataset.scaledText = '';
}

function annotateTree(root: Node): void {
  if (!(root instanceof HTMLElement)) return;
  [root, ...root.querySelectorAll<HTMLElement>('*')].forEach(annotateText);
}

/** Makes `useWindowDimensions` report the device's `fontScale`, which is always 1 in a browser. */
function overrideDimensions(device: FakeDevice): void {
  const getDimensions = Dimensions.get.bind(Dimensions);
  const addEventListener = Dimensions.addEventListener.bind(Dimensions);
  let cachedWindow = getDimensions('window');

  Dimensions.get = name => {
    if (name !== 'window') return getDimensions(name);
    const nextWindow = {...getDimensions(name), fontScale: device.state.fontScale};
    if (!shallowEqual(cachedWindow, nextWindow)) cachedWindow = nextWindow;
    return cachedWindow;
  };
  Dimensions.addEventListener = (type, listener) => {
    const notifyListener = (): void =>
      listener({window: Dimensions.get('window'), screen: Dimensions.get('screen')});
    const subscription = addEventListener(type, notifyListener);
    const unsubscribe = device.subscribeToValue(state => state.fontScale, notifyListener);
    const removeListener = subscription.remove.bind(subscription);
    subscription.remove = () => {
      removeListener();
      unsubscribe();
    };
    return subscription;
  };
}

/** Emulates the system text size, with `allowFontScaling` and `maxFontSizeMultiplier`. */
export function installFontScale(device: FakeDevice): void {
  const observer = new MutationObserver(records => {
    for (const {type, target, addedNodes} of records) {
      if (type === 'attributes' && target instanceof HTMLElement) annotateText(target);
      addedNodes.forEach(annotateTree);
    }
    observer.takeRecords();
  });

  function applyFontScale(fontScale: number): void {
    document.body.style.setProperty('--font-scale', String(fontScale));
    document.body.classList.toggle('scaled-text', fontScale !== 1);
    if (fontScale === 1) return observer.disconnect();
    annotateTree(document.body);
    observer.observe(document.body, {
      subtree: true,
      childList: true,
      attributeFilter: ['style', 'class'],
    });
  }

  overrideDimensions(device);
  applyFontScale(device.state.fontScale);
  device.subscribeToValue(state => state.fontScale, applyFontScale);
}
