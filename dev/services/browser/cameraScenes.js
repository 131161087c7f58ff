import { SAMPLE_PHOTO_URLS } from '../../samplePhotos';

const BAR_PATTERN = '1113211123141111213122111111231121322113122211132111';

function getSceneStyle(isTorchOn) {
  return {
    position: 'absolute',
    width: '100%',
    height: '100%',
    objectFit: 'cover',
    background: 'radial-gradient(circle at 50% 42%, #333, #141414 70%)',
    filter: isTorchOn ? 'brightness(1.2)' : 'none',
  };
}

export function renderPhotoScene({ isTorchOn }) {
  return <img src={SAMPLE_PHOTO_URLS.daylight} alt="" style={getSceneStyle(isTorchOn)} />;
}

/** A dropper bottle with a decorative barcode. */
export function renderBarcodeScene({ isTorchOn }) {
  const dashLengths = [...BAR_PATTERN].map(digit => digit * 1.4).join(' ');
  return (
    <svg viewBox="0 0 390 844" aria-hidden style={getSceneStyle(isTorchOn)}>
      <linearGradient id="bottle-shading">
        <stop offset="0" stopOpacity="0.45" />
        <stop offset="0.25" stopOpacity="0" />
        <stop offset="0.7" stopOpacity="0" />
        <stop offset="1" stopOpacity="0.5" />
      </linearGradient>
      <path d="M181 128h28l12 52h26v52H143v-52h26z" fill="#dcdcdc" />
      <rect x="100" y="226" width="190" height="360" rx="32" fill="#960c09" />
      <rect x="100" y="290" width="190" height="220" fill="#f1f1f1" />
      <path d="M132 392h126" stroke="#111" strokeWidth="80" strokeDasharray={dashLengths} />
      <path d="M132 320h84M132 460h126M132 476h72" stroke="#c4c4c4" strokeWidth="7" />
      <rect x="100" y="226" width="190" height="360" rx="32" fill="url(#bottle-shading)" />
    </svg>
  );
}
