import { applyFieldKey } from '@/services/typing';

// The selection is between [ and ].
test.each([
  ['1[]3', '2', '12[]3'],
  ['1[23]4', '9', '19[]4'],
  ['1[23]4', 'delete', '1[]4'],
  ['12[]3', 'delete', '1[]3'],
  ['[]12', 'delete', '[]12'],
  ['4,[]', 'delete', '4[]'],
  ['3:45 nachm.[]', 'delete', '3:45[]'],
  ['3:45 i te pō[]', 'delete', '3:45[]'],
  ['5😀[]', 'delete', '5[]'],
  ['4[]', 'point', '4,[]'],
  ['9[]45', 'colon', '9:[]45'],
  ['[]3', 'minus', '-[]3'],
  ['3[]', 'fraction', '3/[]'],
  ['-2/3[]', 'fraction', '-2 3/[]'],
  ['2 3/4[]', 'fraction', '2 3/4/[]'],
] as const)('%s and %s give %s', (before, key, after) => {
  const read = (marked) => ({
    text: marked.replace(/[[\]]/g, ''),
    selection: { start: marked.indexOf('['), end: marked.indexOf(']') - 1 },
  });
  expect(applyFieldKey(read(before), key, 'comma')).toEqual(read(after));
});
