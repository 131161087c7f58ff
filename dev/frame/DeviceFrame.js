export const DEVICES = {
  phone: { label: 'Phone', width: 390, height: 844, cornerRadius: 48 },
  tabletPortrait: { label: 'Tablet', width: 820, height: 1180, cornerRadius: 20 },
  tabletLandscape: { label: 'Tablet, landscape', width: 1180, height: 820, cornerRadius: 20 },
};

const BEZEL_WIDTH = 11;
/** Room for the control panel and the page margins. */
const RESERVED_SPACE = { width: 440, height: 40 };

/** Draws the device around its children, scaled down to fit `windowSize`. */
export function DeviceFrame({ deviceName, windowSize, children }) {
  const { width, height, cornerRadius } = DEVICES[deviceName];
  const outerWidth = width + 2 * BEZEL_WIDTH;
  const outerHeight = height + 2 * BEZEL_WIDTH;
  const scale = Math.min(
    1,
    (windowSize.width - RESERVED_SPACE.width) / outerWidth,
    (windowSize.height - RESERVED_SPACE.height) / outerHeight,
  );
  const variables = {
    '--width': `${width}px`,
    '--height': `${height}px`,
    '--radius': `${cornerRadius}px`,
    '--bezel': `${BEZEL_WIDTH}px`,
    '--scale': scale,
  };

  return (
    <main className="stage" style={variables}>
      <div className={`device ${deviceName}`}>{children}</div>
    </main>
  );
}
