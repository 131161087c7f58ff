import iconUrl from '../../assets/icon/icon.svg';
import { CatalogNotice } from './CatalogNotice';
import { DEVICES } from './DeviceFrame';

/** Vallejo Model Color Black, which is in both catalogs. */
const EXAMPLE_BARCODE = '8429551709507';
const CONDITION_LABELS = {
  isCameraDenied: 'Deny the camera',
  isGalleryDenied: 'Deny the photo library',
  isDiskFull: 'Fill the disk',
};

export function ControlPanel({
  isReady,
  deviceName,
  conditions,
  onDeviceChange,
  onConditionsChange,
  onBarcodeFeed,
  onDataReplace,
}) {
  function handleBarcodeSubmit(event) {
    event.preventDefault();
    onBarcodeFeed(event.target.elements.barcode.value.trim());
  }

  return (
    <>
      <header>
        <img src={iconUrl} alt="" />
        <div>
          <h1>Paintloupe</h1>
          <p>Browser preview of the phone app</p>
        </div>
      </header>
      <CatalogNotice />

      <div className="segments" role="group" aria-label="Device">
        {Object.entries(DEVICES).map(([name, { label }]) => (
          <button
            key={name}
            aria-pressed={name === deviceName}
            onClick={() => onDeviceChange(name)}
          >
            {label}
          </button>
        ))}
      </div>

      <fieldset disabled={!isReady}>
        <legend>Data (replaces what is in the preview)</legend>
        <div className="row">
          <button className="primary" onClick={() => onDataReplace('standard')}>
            Load demo data
          </button>
          <button onClick={() => onDataReplace(null)}>Clear data</button>
        </div>
      </fieldset>

      <fieldset>
        <legend>Conditions</legend>
        {Object.entries(CONDITION_LABELS).map(([name, label]) => (
          <label key={name} className="row">
            {label}
            <input
              type="checkbox"
              role="switch"
              checked={conditions[name]}
              onChange={event => onConditionsChange({ [name]: event.target.checked })}
            />
          </label>
        ))}
      </fieldset>

      <fieldset disabled={!isReady}>
        <legend>What the camera reads</legend>
        <form onSubmit={handleBarcodeSubmit}>
          <label htmlFor="barcode">Barcode, while Scan barcode is open</label>
          <div className="row">
            <input id="barcode" inputMode="numeric" required defaultValue={EXAMPLE_BARCODE} />
            <button>Feed barcode</button>
          </div>
        </form>
        <label htmlFor="label-text">Label text, for the next Scan label photo</label>
        <textarea
          id="label-text"
          rows={2}
          value={conditions.labelText}
          onChange={event => onConditionsChange({ labelText: event.target.value })}
        />
      </fieldset>

      <fieldset className="mouse-help">
        <legend>On a photo, with a mouse</legend>
        <dl>
          <dt>Sample</dt>
          <dd>Click, or drag for the loupe</dd>
          <dt>Pinch</dt>
          <dd>
            <kbd>Ctrl</kbd> + scroll, or a trackpad pinch
          </dd>
          <dt>Pan</dt>
          <dd>
            <kbd>Shift</kbd> + drag
          </dd>
        </dl>
      </fieldset>
    </>
  );
}
