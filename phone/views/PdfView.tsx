import { useEffect, useRef, useState, type ReactNode } from 'react';
import {
  Platform,
  StyleSheet,
  View,
  type GestureResponderEvent,
  type LayoutChangeEvent,
  type LayoutRectangle,
} from 'react-native';
import Pdf, { type PdfRef } from 'react-native-pdf';
import { MAX_ZOOM, type PdfViewProps } from '../../app/services/device-files.ts';

const MIN_SWIPE_POINTS = 60;
const MAX_SWIPE_ZOOM = 1.05;
const MAX_TAP_POINTS = 10;
const MAX_TAP_MS = 500;
const FIT_WHOLE_PAGE = 2;

interface TouchStart {
  pageX: number;
  pageY: number;
  timestamp: number;
  page: number;
}

export function PdfView(props: PdfViewProps): ReactNode {
  const { uri, page, zoom } = props;
  const pdf = useRef<PdfRef>(null);
  const shown = useRef({ page, pages: 0 });
  const layout = useRef<LayoutRectangle>(undefined);
  const touchStart = useRef<TouchStart>(undefined);

  // The native view reloads the document when any prop changes, so its props are fixed per mount.
  // Page turns go through `setPage`, and only a zoom that did not come from the view remounts it.
  const [mount, setMount] = useState({ key: 0, page, zoom });
  const remountView = (): void => setMount({ key: mount.key + 1, page, zoom });
  const resizedMountKey = useRef<number>(undefined);

  const [nativeZoom, setNativeZoom] = useState(zoom);
  if (zoom !== nativeZoom) {
    setNativeZoom(zoom);
    remountView();
  }

  useEffect(() => {
    if (shown.current.page === page) return;
    shown.current.page = page;
    pdf.current?.setPage(page);
  }, [page]);

  /** A resized view forgets swipes on iOS and reports a wrong scale on Android, so it is replaced. */
  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    const { width, height } = nativeEvent.layout;
    const previous = layout.current;
    layout.current = nativeEvent.layout;
    if (!previous || (previous.width === width && previous.height === height)) return;
    resizedMountKey.current = mount.key;
    remountView();
  }

  function handlePageChange(newPage: number): void {
    if (resizedMountKey.current === mount.key || newPage === shown.current.page) return;
    shown.current.page = newPage;
    props.onSwipeTo(newPage);
  }

  function handleScaleChange(scale: number): void {
    if (resizedMountKey.current === mount.key) return;
    // On Android, `scale` is relative to the zoom at which the view was mounted.
    const absoluteScale = Platform.OS === 'android' ? scale * mount.zoom : scale;
    const newZoom = Math.min(MAX_ZOOM, Math.max(1, absoluteScale));
    setNativeZoom(newZoom);
    props.onZoom(newZoom);
  }

  function handleTouchStart({ nativeEvent }: GestureResponderEvent): void {
    const { pageX, pageY, timestamp, touches } = nativeEvent;
    touchStart.current = touches.length === 1 ? { pageX, pageY, timestamp, page } : undefined;
  }

  /**
   * Detects taps, since on iOS `onPageSingleTap` misses those beside the page and two in quick
   * succession. Also detects a swipe past either end, which the native view does not report.
   */
  function handleTouchEnd({ nativeEvent }: GestureResponderEvent): void {
    const start = touchStart.current;
    if (!start || !layout.current) return;
    const deltaX = nativeEvent.pageX - start.pageX;
    const distance = Math.hypot(deltaX, nativeEvent.pageY - start.pageY);
    const duration = nativeEvent.timestamp - start.timestamp;

    if (distance <= MAX_TAP_POINTS && duration <= MAX_TAP_MS) {
      props.onTap(nativeEvent.locationX / layout.current.width);
    } else if (Math.abs(deltaX) >= MIN_SWIPE_POINTS && zoom < MAX_SWIPE_ZOOM) {
      const { pages } = shown.current;
      const targetPage = start.page - Math.sign(deltaX);
      if (pages > 0 && (targetPage < 1 || targetPage > pages)) props.onSwipeTo(targetPage);
    }
  }

  return (
    <View
      style={styles.fill}
      aria-label={props.label}
      onLayout={handleLayout}
      onTouchStart={handleTouchStart}
      onTouchEnd={handleTouchEnd}
    >
      <Pdf
        key={mount.key}
        ref={pdf}
        horizontal
        enablePaging
        // Two quick taps turn two pages.
        enableDoubleTapZoom={false}
        trustAllCerts={false}
        source={{ uri }}
        page={mount.page}
        scale={mount.zoom}
        maxScale={MAX_ZOOM}
        fitPolicy={FIT_WHOLE_PAGE}
        style={styles.fill}
        renderActivityIndicator={() => <View />}
        onLoadComplete={pages => {
          shown.current.pages = pages;
          props.onLoad(pages);
        }}
        onPageChanged={handlePageChange}
        onScaleChanged={handleScaleChange}
        onError={({ message }) => props.onFail(/password/i.test(message) ? 'locked' : 'damaged')}
      />
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1, backgroundColor: 'transparent' } });
