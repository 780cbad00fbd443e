import type React from 'react';
import {useEffect, useEffectEvent, useRef, useState} from 'react';
import {ActivityIndicator, type RefreshControlProps} from 'react-native';
import {DRAG_THRESHOLD_PX} from './cancelClickAfterDrag';

const REFRESH_HEIGHT_PX = 56;
const PULL_RATIO = 0.5;

function getPointerY(event: MouseEvent | TouchEvent): number {
  return 'touches' in event ? (event.changedTouches[0]?.clientY ?? 0) : event.clientY;
}

/** Pull to refresh for a mouse or a finger. A scroll view renders it as its first child. */
export default function BrowserRefreshControl({
  refreshing,
  tintColor,
  onRefresh,
}: RefreshControlProps): React.JSX.Element {
  const elementRef = useRef<HTMLDivElement>(null);
  const [pullHeight, setPullHeight] = useState(0);
  const startRefresh = useEffectEvent(() => void onRefresh?.());

  useEffect(() => {
    const scrollView = elementRef.current?.parentElement;
    if (!scrollView) return;
    let startY: number | null = null;
    let height = 0;

    const handleStart = (event: MouseEvent | TouchEvent): void => {
      startY = scrollView.scrollTop === 0 ? getPointerY(event) : null;
      height = 0;
    };
    const handleMove = (event: MouseEvent | TouchEvent): void => {
      if (startY === null) return;
      height = Math.max(0, (getPointerY(event) - startY - DRAG_THRESHOLD_PX) * PULL_RATIO);
      setPullHeight(height);
    };
    const handleEnd = (): void => {
      if (startY !== null && height >= REFRESH_HEIGHT_PX) startRefresh();
      startY = null;
      setPullHeight(0);
    };

    const controller = new AbortController();
    const options = {capture: true, passive: true, signal: controller.signal};
    scrollView.addEventListener('mousedown', handleStart, options);
    scrollView.addEventListener('touchstart', handleStart, options);
    window.addEventListener('mousemove', handleMove, options);
    window.addEventListener('touchmove', handleMove, options);
    window.addEventListener('mouseup', handleEnd, options);
    window.addEventListener('touchend', handleEnd, options);
    return () => controller.abort();
  }, []);

  const height = refreshing ? REFRESH_HEIGHT_PX : pullHeight;
  return (
    <div ref={elementRef} className="refresh-control" style={{height}}>
      {height > 0 && <ActivityIndicator aria-label="Refreshing" color={tintColor} />}
    </div>
  );
}
