/** The native side of layout: it answers measurements, sends layout events and scrolls. */
import { act, screen } from '@testing-library/react-native';
import { Dimensions, ScrollView, Text, View } from 'react-native';

import { allIn, windowsOf } from './boxes';
import { layOut } from './yoga';
import { settle } from '../support/app';

const MOST_ROUNDS = 20;

const scrolledTo = new WeakMap();
const lastEvents = new WeakMap();

const renderedWindows = (wanted) => windowsOf(screen.UNSAFE_root, Dimensions.get('window'), wanted);

export const layOutWindows = (windows = renderedWindows(), afresh = true) =>
  windows.map((window) => layOut(window, Dimensions.get('window').scale, scrolledTo, afresh));

let measured = [];

/** Yoga runs again only if something has been rendered since the last measurement. */
function boxesFor(...instances) {
  let windows = renderedWindows();
  if (!windows.flatMap(allIn).some(({ instance }) => instance === instances[0]))
    windows = renderedWindows(instances[0]);
  const boxes = windows.flatMap(allIn);
  if (
    boxes.length !== measured.length ||
    boxes.some(({ props }, at) => props !== measured[at].props)
  ) {
    layOutWindows(windows, false);
    measured = boxes;
  }
  return instances.map((instance) => measured.find((box) => box.instance === instance));
}

for (const [name, side] of Object.entries({ offsetWidth: 'width', offsetHeight: 'height' })) {
  Object.defineProperty(View.prototype, name, {
    get() {
      return Math.round(boxesFor(this)[0][side]);
    },
  });
}

View.prototype.measureLayout = function (relativeTo, onMeasured) {
  const [{ x, y, width, height }, origin] = boxesFor(this, relativeTo);
  onMeasured(x - origin.x, y - origin.y, width, height);
};

View.prototype.measure = Text.prototype.measure = function (onMeasured) {
  const [{ left, top, width, height, x, y }] = boxesFor(this);
  onMeasured(left, top, width, height, x, y);
};

Object.assign(ScrollView.prototype, {
  scrollTo(offset) {
    scrolledTo.set(this, offset);
  },
  scrollToEnd() {
    scrolledTo.set(this, { x: Infinity, y: Infinity });
  },
});

function eventsFor({ left, top, width, height, scroll, children: [content] }) {
  const onLayout = [{ nativeEvent: { layout: { x: left, y: top, width, height } }, persist() {} }];
  if (!scroll) return { onLayout };
  const contentSize = { width: content.width, height: content.height };
  const nativeEvent = { contentOffset: scroll, contentSize, layoutMeasurement: { width, height } };
  return {
    onLayout,
    onContentSizeChange: [content.width, content.height],
    onScroll: [{ nativeEvent, timeStamp: 0 }],
  };
}

/** The handlers whose view has changed since they were last called. */
function dueCalls(box) {
  const last = lastEvents.get(box.instance) ?? { onScroll: '{"x":0,"y":0}' };
  return Object.entries(eventsFor(box)).flatMap(([name, values]) => {
    const now = JSON.stringify(name === 'onScroll' ? box.scroll : values);
    if (!box.props[name] || last[name] === now) return [];
    lastEvents.set(box.instance, Object.assign(last, { [name]: now }));
    return () => box.props[name](...values);
  });
}

/** Sends layout events until the app stops changing in answer to them. */
export async function settleLayout() {
  for (let round = 0; round < MOST_ROUNDS; round++) {
    const calls = layOutWindows(undefined, false).flatMap(allIn).flatMap(dueCalls);
    if (calls.length === 0) return;
    await act(async () => calls.forEach((call) => call()));
    await settle();
  }
  throw new Error('The layout never comes to rest');
}
