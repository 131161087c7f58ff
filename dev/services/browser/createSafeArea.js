import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { SafeAreaFrameContext, SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };
const SMALL_PHONE_INSETS = { ...NO_INSETS, top: 20 };
const PHONE_INSETS = { ...NO_INSETS, top: 47, bottom: 34 };
const TABLET_INSETS = { ...NO_INSETS, top: 24, bottom: 20 };

function getDeviceInsets({ width, height }) {
  if (Math.min(width, height) >= 600) return TABLET_INSETS;
  return width <= 320 ? SMALL_PHONE_INSETS : PHONE_INSETS;
}

function SystemBars({ insets }) {
  const textStyle =
    insets === PHONE_INSETS ? { fontSize: 16, left: 36 } : { fontSize: 12, left: 20 };
  return (
    <div aria-hidden>
      {insets.top > 0 && (
        <div className="status-time" style={{ height: insets.top, ...textStyle }}>
          9:41
        </div>
      )}
      {insets.bottom > 0 && <div className="home-indicator" />}
    </div>
  );
}

/** The `safeArea` service: the insets and system bars of a device of the window's size. */
export function createSafeArea(device) {
  function Provider({ children }) {
    const { width, height } = useWindowDimensions();
    const hasSystemBars = useStore(device, state => state.hasSystemBars);
    const insets = hasSystemBars ? getDeviceInsets({ width, height }) : NO_INSETS;
    const frame = useMemo(() => ({ x: 0, y: 0, width, height }), [width, height]);

    return (
      <SafeAreaFrameContext value={frame}>
        <SafeAreaInsetsContext value={insets}>
          {children}
          <SystemBars insets={insets} />
        </SafeAreaInsetsContext>
      </SafeAreaFrameContext>
    );
  }

  return { Provider };
}
