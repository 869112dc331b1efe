import { fireEvent, screen } from '@testing-library/react-native';

const LAYOUT = { x: 0, y: 0, width: 360, height: 500 };

/** Sends each view an `onLayout` event. Charts, grids and maps render nothing before the first. */
export function fireLayoutEvents(): void {
  const views = screen.UNSAFE_root.findAll(
    node => typeof node.type === 'string' && node.props.onLayout,
  );
  for (const view of views)
    fireEvent(view, 'layout', { nativeEvent: { layout: LAYOUT }, persist() {} });
}
