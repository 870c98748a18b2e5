/** Reads positions and counts back out of the SVG paths that a picture really drew. */
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';

const NUMBER = '(-?[\\d.]+(?:e-?\\d+)?)';

/** The numbers of each match in some paths, where # stands for a number. */
const matches = (paths, pattern) =>
  paths.flatMap(({ d }) =>
    [...d.matchAll(new RegExp(pattern.replaceAll('#', NUMBER), 'g'))].map((found) =>
      found.slice(1).map(Number)
    )
  );

export const pathsIn = (node) => node.findAllByType(Path).map(({ props }) => props);
export const canvasesIn = (node) => node.findAllByType(Svg);
export const filledWith = (paths, ...colours) => paths.filter(({ fill }) => colours.includes(fill));

export const discsIn = (paths) =>
  matches(paths, 'M# #a#').map(([left, y, radius]) => ({ x: left + radius, y }));
export const boxesIn = (paths) =>
  matches(paths, 'M# #h#v#h').map(([x, y, width, height]) => ({ x, y, width, height }));
export const linesIn = (paths) => matches(paths, 'M# #L# #');
export const curvesIn = (paths) =>
  matches(paths, 'M# #Q# # # #').map(([x, y, , , endX, endY]) => [
    { x, y },
    { x: endX, y: endY },
  ]);

/** Each wedge's start and sweep, in degrees clockwise from the top. */
export const wedgesIn = (paths) =>
  matches(paths, 'M# #A\\S+ \\S+ 0 0 1 # #A[^L]+L# #z').map(
    ([x, y, midX, midY, centreX, centreY]) => {
      const angle = (across, down) =>
        (Math.atan2(across - centreX, centreY - down) * 180) / Math.PI;
      return {
        from: (angle(x, y) + 360) % 360,
        sweep: 2 * ((angle(midX, midY) - angle(x, y) + 360) % 360),
      };
    }
  );

const textIn = (node) => (typeof node === 'string' ? node : node.children.map(textIn).join(''));
export const withoutSpaces = (node) => textIn(node).replace(/\s/g, '');

/** The text laid over a drawing, with each label's centre. */
export const labelsIn = (node) =>
  node
    .findAll(
      ({ type, props }) =>
        type === 'Text' && StyleSheet.flatten(props.style).position === 'absolute'
    )
    .map((label) => {
      const { left, top, width, fontSize, lineHeight } = StyleSheet.flatten(label.props.style);
      const height = textIn(label).split('\n').length * lineHeight;
      return {
        text: withoutSpaces(label),
        x: left + width / 2,
        y: top + height / 2,
        size: { x: width - fontSize, y: height },
      };
    });
