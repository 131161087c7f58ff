import { useEffect, useRef, useState } from 'react';
import { ControlPanel } from './ControlPanel';
import { DeviceFrame } from './DeviceFrame';
import { useWindowSize } from './useWindowSize';

const MIN_FRAMED_SIZE = { width: 720, height: 480 };
const INITIAL_CONDITIONS = {
  isCameraDenied: false,
  isGalleryDenied: false,
  isDiskFull: false,
  labelText: 'Citadel Base\nMephiston Red',
};

/** The page's own query string passes through, so that it accepts the options of app.html. */
function getAppUrl(demo) {
  const parameters = new URLSearchParams(location.search);
  if (demo) parameters.set('demo', demo);
  else parameters.delete('demo');
  return `./app.html?${parameters}`;
}

export function Preview() {
  const iframeRef = useRef(null);
  const windowSize = useWindowSize();
  const [deviceName, setDeviceName] = useState('phone');
  const [conditions, setConditions] = useState(INITIAL_CONDITIONS);
  const [preview, setPreview] = useState(null);
  const isFramed =
    windowSize.width >= MIN_FRAMED_SIZE.width && windowSize.height >= MIN_FRAMED_SIZE.height;

  useEffect(() => {
    preview?.device.setState({ ...conditions, hasSystemBars: isFramed });
  }, [preview, conditions, isFramed]);

  async function replaceData(demo) {
    setConditions({ ...conditions, isDiskFull: false });
    await preview.clearData();
    iframeRef.current.contentWindow.location.replace(getAppUrl(demo));
  }

  return (
    <div className={isFramed ? 'framed' : 'full-window'}>
      <DeviceFrame deviceName={deviceName} windowSize={windowSize}>
        <iframe
          ref={iframeRef}
          title="Paintloupe"
          src={`./app.html${location.search}`}
          onLoad={event => setPreview(event.target.contentWindow.preview)}
        />
      </DeviceFrame>
      {!isFramed && (
        <button
          className="controls-handle"
          popoverTarget="controls"
          aria-label="Preview controls"
        />
      )}
      <aside id="controls" popover={isFramed ? undefined : 'auto'}>
        <ControlPanel
          isReady={Boolean(preview)}
          deviceName={deviceName}
          conditions={conditions}
          onDeviceChange={setDeviceName}
          onConditionsChange={changes => setConditions({ ...conditions, ...changes })}
          onBarcodeFeed={code => preview.device.feedBarcode(code)}
          onDataReplace={replaceData}
        />
      </aside>
    </div>
  );
}
