import { screen } from '@testing-library/react-native';

const CLOCKWISE_ARC = /^M(\S+) (\S+)A\S+ \S+ 0 0 1 (\S+) (\S+)A\S+ \S+ 0 0 1 (\S+) ([\d.]+)/;
const HAND = /^M\S+ \S+L(\S+) ([\d.]+)M[^L]+z$/;

/** In hours on the dial: where each hand points, and each arc's start, middle and end. */
export function drawnClock() {
  const clock = screen.getByTestId('picture-clock');
  const [dial] = clock.findAll(({ props }) => props.bbWidth && props.bbWidth === props.bbHeight);
  const centre = dial.props.bbWidth / 2;
  const paths = clock.findAll(({ type }) => type === 'RNSVGPath').map(({ props }) => props.d);
  function hoursAt([x, y, ...rest]) {
    const hours = (Math.atan2(x - centre, centre - y) * 6) / Math.PI;
    return [
      (Math.round((hours + 12) * 1000) % 12000) / 1000 || 12,
      ...(rest.length ? hoursAt(rest) : []),
    ];
  }
  const drawn = (shape) =>
    paths.filter((d) => shape.test(d)).map((d) => hoursAt(shape.exec(d).slice(1)));
  return { hands: drawn(HAND).flat(), arcs: drawn(CLOCKWISE_ARC) };
}
