import { useEffect, useLayoutEffect, useRef, useState, type ReactNode } from 'react';
import useLatestCallback from 'use-latest-callback';
import type { PdfViewProps } from '../../../app/services/device-files.ts';
import { watchGestures, type PageGesture } from './page-gestures.ts';
import { PagePainter, type Box } from './page-painter.ts';

/** In milliseconds. While a pinch or a resize goes on, the page is stretched and not drawn again. */
const SETTLING = 150;

function useSize(element: HTMLElement | null): Box | undefined {
  const [size, setSize] = useState<Box>();
  useEffect(() => {
    if (!element) return;
    const observer = new ResizeObserver(() => {
      const { offsetWidth: width, offsetHeight: height } = element;
      if (width && height) setSize({ width, height });
    });
    observer.observe(element, { box: 'border-box' });
    return () => observer.disconnect();
  }, [element]);
  return size;
}

export function PdfPages(props: PdfViewProps): ReactNode {
  const { uri, page, zoom, label } = props;
  const [frame, setFrame] = useState<HTMLElement | null>(null);
  const [painter, setPainter] = useState<PagePainter>();
  const [shown, setShown] = useState<{ page: number; canvas: HTMLCanvasElement }>();
  const size = useSize(frame);
  const lastZoom = useRef(zoom);

  const loaded = useLatestCallback((pages: number) => props.onLoad(pages));
  const isShown = useLatestCallback(() => shown?.page === page);
  const failed = useLatestCallback(({ name }: Error) =>
    props.onFail(name === 'PasswordException' ? 'locked' : 'damaged'),
  );
  const follow = useLatestCallback((gesture: PageGesture) => {
    if (gesture.type === 'tap') props.onTap(gesture.across);
    else if (gesture.type === 'swipe') props.onSwipeTo(page + gesture.step);
    else props.onZoom(zoom * gesture.factor);
  });

  useEffect(() => (frame ? watchGestures(frame, follow) : undefined), [follow, frame]);

  useEffect(() => {
    const opened = new PagePainter(uri);
    let current = true;
    opened.countPages().then(
      pages => {
        if (!current) return;
        setPainter(opened);
        loaded(pages);
      },
      (error: Error) => current && failed(error),
    );
    return () => {
      current = false;
      opened.close();
    };
  }, [failed, loaded, uri]);

  useEffect(() => {
    if (!painter || !size) return;
    let current = true;
    const density = zoom * devicePixelRatio;
    const paint = (): void =>
      void painter.paint(page, { width: size.width * density, height: size.height * density }).then(
        canvas => current && setShown({ page, canvas }),
        (error: Error) => current && failed(error),
      );
    const timer = setTimeout(paint, isShown() ? SETTLING : 0);
    return () => {
      current = false;
      clearTimeout(timer);
    };
  }, [failed, isShown, painter, page, size, zoom]);

  useLayoutEffect(() => void frame?.scrollTo({ top: 0 }), [frame, shown?.page]);

  // Zooms on what is in the middle of the frame.
  useLayoutEffect(() => {
    const growth = zoom / lastZoom.current;
    lastZoom.current = zoom;
    if (!frame || growth === 1) return;
    const centred = (offset: number, visible: number, whole: number): number =>
      (whole / growth <= visible ? whole / 2 : (offset + visible / 2) * growth) - visible / 2;
    frame.scrollTo(
      centred(frame.scrollLeft, frame.clientWidth, frame.scrollWidth),
      centred(frame.scrollTop, frame.clientHeight, frame.scrollHeight),
    );
  }, [frame, zoom]);

  const canvas = shown?.canvas;
  const scale =
    canvas && size ? zoom * Math.min(size.width / canvas.width, size.height / canvas.height) : 0;
  return (
    <div
      ref={setFrame}
      tabIndex={zoom > 1 ? 0 : undefined}
      style={{
        position: 'absolute',
        inset: 0,
        display: 'flex',
        userSelect: 'none',
        overflow: zoom > 1 ? 'auto' : 'hidden',
        overscrollBehavior: 'contain',
        touchAction: zoom > 1 ? 'pan-x pan-y' : 'none',
      }}
    >
      {canvas && (
        <div
          role="img"
          aria-label={label}
          aria-busy={shown.page !== page}
          style={{
            flex: 'none',
            margin: 'auto',
            width: canvas.width * scale,
            height: canvas.height * scale,
          }}
          ref={sheet => hang(canvas, sheet)}
        />
      )}
    </div>
  );
}

function hang(canvas: HTMLCanvasElement, sheet: HTMLElement | null): void {
  if (!sheet || sheet.firstChild === canvas) return;
  // Touches go to the sheet: they would be lost with a canvas that is replaced during a pinch.
  canvas.style.cssText = 'display: block; width: 100%; height: 100%; pointer-events: none';
  sheet.replaceChildren(canvas);
}
