html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: clip;
  overscroll-behavior: none;
}
html {
  background: #121212;
}
#root {
  position: relative;
  display: flex;
  flex-direction: column;
  user-select: none;
}

/* A phone has overlay scroll bars, and draws no focus ring or tap highlight around a field. */
* {
  scrollbar-width: none;
  -webkit-tap-highlight-color: transparent;
}
input,
textarea {
  outline: none;
}

/* Black over a light screen and white over a dark one. */
.status-time,
.home-indicator {
  position: fixed;
  z-index: 1;
  pointer-events: none;
  backdrop-filter: blur(6px) grayscale(1) invert(1) contrast(100);
}
.status-time {
  top: 0;
  left: 0;
  display: flex;
  align-items: center;
  font-family: Inter-SemiBold;
  color: transparent;
  mask-image: linear-gradient(#000, #000);
  -webkit-mask-clip: text;
}
.home-indicator {
  bottom: 8px;
  left: calc(50% - 67px);
  width: 134px;
  height: 5px;
  border-radius: 3px;
}

dialog {
  box-sizing: border-box;
  width: 100%;
  max-width: 480px;
  margin: auto auto 0;
  padding: 12px 16px 40px;
  border: 0;
  border-radius: 24px 24px 0 0;
  color-scheme: light dark;
  color: light-dark(#161616, #f4f4f4);
  background: light-dark(#fff, #1e1e1e);
  font: 15px/20px Inter-Regular;
}
dialog::backdrop {
  background: #0008;
}
dialog header {
  display: flex;
  align-items: center;
  justify-content: space-between;
  margin-bottom: 8px;
}
dialog h2 {
  margin: 0;
  font: 17px Inter-SemiBold;
}
dialog button {
  min-height: 44px;
  padding: 0;
  border: 0;
  outline-offset: 2px;
  color: inherit;
  background: none;
  font: 15px/20px Inter-Medium;
  cursor: pointer;
}
dialog .photos {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 12px;
  align-items: start;
}
dialog .photos button {
  font-size: 13px;
}
dialog img {
  display: block;
  width: 100%;
  aspect-ratio: 3 / 4;
  margin-bottom: 6px;
  border-radius: 12px;
}
dialog .wide {
  width: 100%;
  margin-top: 16px;
  border-radius: 14px;
  background: light-dark(#e7e7e7, #2b2b2b);
}
