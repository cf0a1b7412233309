import { getGpuUseCase, getPsuGrade } from './derivedSpecs';
import { createGpu } from '../../test/partFactories';

test.each([
  ['80 PLUS Gold', 'Gold'],
  ['Cybenetics Titanium', 'Titanium'],
  ['80 PLUS Standard', 'Standard'],
  ['Uncertified', null],
  [null, null],
])('reads the PSU rating %p as the grade %p', (rating, grade) => {
  expect(getPsuGrade({ rating })).toBe(grade);
});

test.each([
  [65, 16, '4k'],
  [64, 16, 'wqhd'],
  [65, 12, 'wqhd'],
  [39, 12, 'wqhd'],
  [38, 12, 'fullHd'],
  [39, 8, 'fullHd'],
  [22, 8, 'fullHd'],
  [21, 8, 'light'],
  [22, 6, 'light'],
  [null, 16, null],
])('rates a graphics card with perfScore %p and %p GB as %p', (perfScore, vramGb, useCase) => {
  expect(getGpuUseCase(createGpu({ perfScore, vramGb }))).toBe(useCase);
});
