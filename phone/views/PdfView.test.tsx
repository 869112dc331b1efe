import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { Button, Platform } from 'react-native';
import { PdfView } from './PdfView.tsx';

const PORTRAIT = { nativeEvent: { layout: { width: 400, height: 800 } } };
const LANDSCAPE = { nativeEvent: { layout: { width: 800, height: 400 } } };
const PAGE_COUNT = 3;

const onTap = jest.fn();
const onSwipeTo = jest.fn();
const onZoom = jest.fn();

function Reader({ initialZoom }) {
  const [page, setPage] = useState(1);
  const [zoom, setZoom] = useState(initialZoom);
  onSwipeTo.mockImplementation(setPage);
  onZoom.mockImplementation(setZoom);
  const handlers = { onTap, onSwipeTo, onZoom, onLoad: jest.fn(), onFail: jest.fn() };
  return (
    <>
      <PdfView uri="file:///part.pdf" label="Part" page={page} zoom={zoom} {...handlers} />
      <Button title="Reset zoom" onPress={() => setZoom(1)} />
    </>
  );
}

const getContainer = () => screen.getByLabelText('Part');
const getNativeView = () => screen.UNSAFE_getByType('Pdf');

function renderReader(initialZoom = 1) {
  render(<Reader initialZoom={initialZoom} />);
  fireEvent(getContainer(), 'layout', PORTRAIT);
  fireEvent(getNativeView(), 'loadComplete', PAGE_COUNT);
}

function fireTouch({ startX, endX = startX, duration = 100, fingerCount = 1 }) {
  const createEvent = (x: number, timestamp: number) => ({
    nativeEvent: { pageX: x, pageY: 0, locationX: x, timestamp, touches: Array(fingerCount) },
  });
  fireEvent(getContainer(), 'touchStart', createEvent(startX, 0));
  fireEvent(getContainer(), 'touchEnd', createEvent(endX, duration));
}

test('a tap reports its position as a fraction of the width', () => {
  renderReader();
  fireTouch({ startX: 300 });
  expect(onTap.mock.calls).toEqual([[0.75]]);
});

test.each([
  ['a drag', { endX: 270 }],
  ['a long press', { duration: 800 }],
  ['a touch with two fingers', { fingerCount: 2 }],
])('%s is not a tap', (_name, touch) => {
  renderReader();
  fireTouch({ startX: 300, ...touch });
  expect(onTap).not.toHaveBeenCalled();
});

test('a swipe past the last page is reported', () => {
  renderReader();
  fireEvent(getNativeView(), 'pageChanged', PAGE_COUNT);
  fireTouch({ startX: 300, endX: 100 });
  expect(onSwipeTo).toHaveBeenLastCalledWith(PAGE_COUNT + 1);
});

test('a rotation keeps the page although the resized view jumps back', () => {
  renderReader();
  fireEvent(getNativeView(), 'pageChanged', 2);
  const { onPageChanged } = getNativeView().props;
  act(() => {
    getContainer().props.onLayout(LANDSCAPE);
    onPageChanged(1);
  });
  expect(getNativeView().props.page).toBe(2);
  expect(onSwipeTo.mock.calls).toEqual([[2]]);
});

test('resetting the zoom after a pinch replaces the native view', () => {
  renderReader();
  const pinchedView = getNativeView();
  fireEvent(pinchedView, 'scaleChanged', 1.4);
  expect(getNativeView() === pinchedView).toBe(true);
  fireEvent.press(screen.getByText('Reset zoom'));
  expect(getNativeView() === pinchedView).toBe(false);
});

test.each([
  ['ios', 1.5],
  ['android', 3],
])('on %s a scale of 1.5 from a view mounted at zoom 2 means zoom %d', (platform, expectedZoom) => {
  renderReader(2);
  const replacedPlatform = jest.replaceProperty(Platform, 'OS', platform);
  fireEvent(getNativeView(), 'scaleChanged', 1.5);
  replacedPlatform.restore();
  expect(onZoom.mock.calls).toEqual([[expectedZoom]]);
});
