/** Turns what React rendered into plain boxes, with the styles that native views start with. */
import { Platform, StyleSheet } from 'react-native';

const flattened = new WeakMap();

function flat(style) {
  if (!style) return {};
  if (!flattened.has(style)) flattened.set(style, StyleSheet.flatten(style) ?? {});
  return flattened.get(style);
}

/** React's own tree is read here, because the test renderer's view of it is ten times as slow. */
function childrenOf(fiber) {
  const children = [];
  for (let child = fiber.child; child; child = child.sibling) children.push(child);
  return children;
}

const shapesIn = (fiber) => ({
  type: fiber.type,
  props: fiber.memoizedProps,
  children: childrenOf(fiber).map(shapesIn),
});

function runsIn(fiber, style) {
  const { type, memoizedProps: props } = fiber;
  if (typeof props === 'string') return [{ text: props, style }];
  const own = type === 'Text' ? { ...style, ...flat(props.style) } : style;
  return childrenOf(fiber).flatMap((child) => runsIn(child, own));
}

const isOffScreen = ({ type, props, style }) =>
  props.testID === 'announcer' ||
  style.opacity === 0 ||
  (type === 'RNSScreen' && props['aria-hidden']);

/** Jest's ScrollView leaves out both its own default style and its content's style. */
function asScrollView(box) {
  const flexDirection = box.props.horizontal ? 'row' : 'column';
  box.style = { flexGrow: 1, flexShrink: 1, flexDirection, overflow: 'scroll', ...box.style };
  box.children[0].style = { flexDirection, ...flat(box.props.contentContainerStyle) };
}

/** The window's box, then one for each open dialog. `instance` is what the view's ref holds. */
export function windowsOf(root, { width, height }, wanted) {
  // What is off screen is left out, unless it holds the instance that is `wanted`.
  const holders = new Set();
  for (let fiber = wanted?._reactInternals; fiber; fiber = fiber.return)
    holders.add(fiber.stateNode);
  const windows = [];
  const addWindow = (children, depth = 0) =>
    windows.unshift({ type: 'Window', props: {}, style: { width, height }, children, depth });

  function addBoxes(boxes, fiber, instance) {
    const { type, memoizedProps: props, stateNode } = fiber;
    if (typeof props === 'string') throw new Error(`“${props}” is outside any Text`);
    if (typeof type === 'string') boxes.push(...boxesOf(fiber, instance));
    else addChildren(boxes, fiber, stateNode?.props ? stateNode : instance);
  }

  function addChildren(boxes, fiber, instance) {
    for (let child = fiber.child; child; child = child.sibling) addBoxes(boxes, child, instance);
    return boxes;
  }

  function boxesOf(fiber, instance) {
    const { type, memoizedProps: props, stateNode: view } = fiber;
    const inside = () => addChildren([], fiber);
    const box = { type, props, view, instance, style: flat(props.style), children: [] };
    if (type === 'RNSScreenStackHeaderConfig' || (isOffScreen(box) && !holders.has(view)))
      return [];
    if (type === 'Modal') {
      addWindow(inside(), windows.length + 1);
      return [];
    }
    if (type === 'Text') {
      const hyphenates = Platform.OS === 'ios' || 'android_hyphenationFrequency' in props;
      box.text = { runs: runsIn(fiber, {}), hyphenates };
    } else if (type === 'TextInput') {
      box.text = { runs: [{ text: props.value || props.placeholder || '', style: box.style }] };
    } else if (type.startsWith('RNSVGSvgView')) {
      Object.defineProperty(box, 'drawing', { get: () => shapesIn(fiber) });
    } else {
      box.children = inside();
    }
    if (type === 'RCTScrollView') {
      asScrollView(box);
      box.instance = fiber.return.return.stateNode;
    }
    return [box];
  }

  addWindow(addChildren([], root._currentFiber()));
  return windows;
}

export function allIn(box) {
  const all = [];
  (function add(next) {
    all.push(next);
    next.children.forEach(add);
  })(box);
  return all;
}

export const ancestorsOf = ({ parent }) => (parent ? [parent, ...ancestorsOf(parent)] : []);

export const textIn = (box) =>
  allIn(box)
    .flatMap(({ text }) => text?.runs ?? [])
    .map(({ text }) => text)
    .join('');
