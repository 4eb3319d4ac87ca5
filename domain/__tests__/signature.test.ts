import { countSignaturePoints } from '../signature';

const stroke = (count, place) => ({ points: Array.from({ length: count }, (_, step) => place(step)) });

test('every point of a drawn stroke counts, across strokes', () => {
  const line = (count) => stroke(count, (step) => ({ x: step * 3, y: 40 }));
  expect(countSignaturePoints([line(12), line(9)])).toBe(21);
});

test('a loop that ends where it began counts', () => {
  const loop = stroke(25, (step) => ({ x: 20 * Math.cos(step / 3.82), y: 20 * Math.sin(step / 3.82) }));
  expect(countSignaturePoints([loop])).toBe(25);
});

test('taps and a trembling finger count for nothing', () => {
  const taps = Array.from({ length: 30 }, (_, place) => stroke(1, () => ({ x: place * 10, y: 5 })));
  const tremble = stroke(60, (step) => ({ x: 50 + (step % 2) * 4, y: 50 }));
  expect(countSignaturePoints([...taps, tremble, { points: [] }])).toBe(0);
});
