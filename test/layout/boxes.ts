/** Turns what React rendered into plain boxes, with the styles that native views start with. */
import { Platform, StyleSheet } from 'react-native';

const flat = (style) => StyleSheet.flatten(style) ?? {};

function runsIn(node, style) {
  if (typeof node === 'string') return [{ text: node, style }];
  const own = node.type === 'Text' ? { ...style, ...flat(node.props.style) } : style;
  return node.children.flatMap((child) => runsIn(child, own));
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
export function windowsOf(root, { width, height }, withOffScreen) {
  const windows = [];
  const addWindow = (children) =>
    windows.unshift({ type: 'Window', props: {}, style: { width, height }, children });

  function boxesIn(node, instance) {
    if (typeof node === 'string') throw new Error(`“${node}” is outside any Text`);
    const { type, props } = node;
    const inside = (owner) => node.children.flatMap((child) => boxesIn(child, owner));
    if (typeof type !== 'string') return inside(node.instance ?? instance);
    const box = { type, props, instance, style: flat(props.style), children: [] };
    if (type === 'RNSScreenStackHeaderConfig' || (isOffScreen(box) && !withOffScreen)) return [];
    if (type === 'Modal') {
      addWindow(inside());
      return [];
    }
    if (type === 'Text') {
      const hyphenates = Platform.OS === 'ios' || 'android_hyphenationFrequency' in props;
      box.text = { runs: runsIn(node, {}), hyphenates };
    } else if (type === 'TextInput') {
      box.text = { runs: [{ text: props.value || props.placeholder || '', style: box.style }] };
    } else if (type.startsWith('RNSVGSvgView')) {
      box.drawing = node;
    } else {
      box.children = inside();
    }
    if (type === 'RCTScrollView') {
      asScrollView(box);
      box.instance = node.parent.parent.instance;
    }
    return [box];
  }

  addWindow(boxesIn(root));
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
