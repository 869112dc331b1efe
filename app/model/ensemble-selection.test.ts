import { resolveSelection } from './ensemble-selection.ts';

const [band, choir, orchestra] = ['band', 'choir', 'orchestra'].map(id => ({ id }));
const choirFilter = { ensembleId: 'choir', filteredAmongIds: ['band', 'choir'] };

test('a filter also sets the current ensemble', () => {
  expect(resolveSelection(choirFilter, [band, choir])).toEqual({ chosen: choir, current: choir });
});

test('the current ensemble alone sets no filter', () => {
  expect(resolveSelection({ ensembleId: 'choir' }, [band, choir])).toEqual({
    chosen: null,
    current: choir,
  });
});

test('joining another ensemble ends the filter', () => {
  expect(resolveSelection(choirFilter, [band, choir, orchestra]).chosen).toBeNull();
});

test('leaving the selected ensemble falls back to the first', () => {
  expect(resolveSelection(choirFilter, [band])).toEqual({ chosen: null, current: band });
});
