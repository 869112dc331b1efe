import { useEffect, useRef, useState, type ReactNode } from 'react';
import { PixelRatio, Platform, StyleSheet, View, type GestureResponderEvent } from 'react-native';
import Pdf, { type PdfRef } from 'react-native-pdf';
import { MAX_ZOOM, type PdfViewProps } from '../../app/services/device-files.ts';

const SWIPE_POINTS = 60;
const FIT_WHOLE_PAGE = 2;

export function PdfView(props: PdfViewProps): ReactNode {
  const { uri, page, zoom } = props;
  const pdf = useRef<PdfRef>(null);
  const shown = useRef({ page, pages: 0, width: 1 });
  const touch = useRef<{ x: number; page: number }>(undefined);

  // Android loads the document again when any prop changes. So turns go through `setPage`, and a
  // zoom that came from the view is not handed back to it.
  const [pinched, setPinched] = useState(zoom);
  const [given, setGiven] = useState({ page, zoom });
  if (zoom !== pinched) {
    setPinched(zoom);
    setGiven({ page, zoom });
  }

  useEffect(() => {
    if (shown.current.page === page) return;
    shown.current.page = page;
    pdf.current?.setPage(page);
  }, [page]);

  function onTouchStart({ nativeEvent }: GestureResponderEvent): void {
    const canSwipe = nativeEvent.touches.length === 1 && zoom < 1.05;
    touch.current = canSwipe ? { x: nativeEvent.pageX, page } : undefined;
  }

  /** The native view pages by itself, but says nothing of a swipe past either end. */
  function onTouchEnd({ nativeEvent }: GestureResponderEvent): void {
    const start = touch.current;
    const { pages } = shown.current;
    if (!start || !pages || Math.abs(start.x - nativeEvent.pageX) < SWIPE_POINTS) return;
    const wanted = start.page + Math.sign(start.x - nativeEvent.pageX);
    if (wanted < 1 || wanted > pages) props.onSwipeTo(wanted);
  }

  return (
    <View
      style={styles.fill}
      aria-label={props.label}
      onLayout={({ nativeEvent }) => (shown.current.width = nativeEvent.layout.width)}
      onTouchStart={onTouchStart}
      onTouchEnd={onTouchEnd}
    >
      <Pdf
        ref={pdf}
        horizontal
        enablePaging
        // Or each tap would wait for a second one before it turned the page.
        enableDoubleTapZoom={false}
        trustAllCerts={false}
        source={{ uri }}
        page={given.page}
        scale={given.zoom}
        maxScale={MAX_ZOOM}
        fitPolicy={FIT_WHOLE_PAGE}
        style={styles.fill}
        renderActivityIndicator={() => <View />}
        onLoadComplete={pages => {
          shown.current.pages = pages;
          props.onLoad(pages);
        }}
        onPageChanged={reached => {
          if (reached === shown.current.page) return;
          shown.current.page = reached;
          props.onSwipeTo(reached);
        }}
        onScaleChanged={scale => {
          const within = Math.min(MAX_ZOOM, Math.max(1, scale));
          setPinched(within);
          props.onZoom(within);
        }}
        // Android reports a tap in pixels, and iOS in points.
        onPageSingleTap={(_page, x) =>
          props.onTap(x / (Platform.OS === 'android' ? PixelRatio.get() : 1) / shown.current.width)
        }
        onError={({ message }) => props.onFail(/password/i.test(message) ? 'locked' : 'damaged')}
      />
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1, backgroundColor: 'transparent' } });
