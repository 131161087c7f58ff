:root {
  color-scheme: light dark;
  --page: light-dark(#dedede, #2b2b2b);
  --surface: light-dark(#fff, #1a1a1a);
  --muted: light-dark(#ececec, #303030);
  --text: light-dark(#161616, #f4f4f4);
  --text-muted: light-dark(#626262, #a6a6a6);
}
body {
  margin: 0;
  color: var(--text);
  background: var(--page);
  font:
    13px/18px Inter-Regular,
    sans-serif;
}
iframe {
  display: block;
  border: 0;
  background: #121212;
}

.framed {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 48px;
  height: 100dvh;
  overflow: clip;
}
.framed .stage {
  flex: none;
  width: calc((var(--width) + 2 * var(--bezel)) * var(--scale));
  height: calc((var(--height) + 2 * var(--bezel)) * var(--scale));
}
.framed .device {
  position: relative;
  width: var(--width);
  padding: var(--bezel);
  border-radius: calc(var(--radius) + var(--bezel));
  background: #050505;
  box-shadow:
    inset 0 0 0 1px #777,
    inset 0 0 0 3px #2a2a2a,
    0 24px 60px #0005;
  transform: scale(var(--scale));
  transform-origin: 0 0;
}
.framed iframe {
  width: var(--width);
  height: var(--height);
  border-radius: var(--radius);
}

/* The camera cut-out and the side button. */
.framed .phone::before,
.framed .phone::after {
  content: '';
  position: absolute;
  pointer-events: none;
}
.framed .phone::before {
  top: 21px;
  left: calc(50% - 52px);
  width: 104px;
  height: 28px;
  border-radius: 14px;
  background: #050505;
}
.framed .phone::after {
  top: 220px;
  right: -3px;
  width: 3px;
  height: 96px;
  border-radius: 0 2px 2px 0;
  background: #444;
}

.full-window iframe {
  position: fixed;
  width: 100%;
  height: 100%;
}
.controls-handle {
  position: fixed;
  top: 0;
  left: calc(50% - 32px);
  width: 64px;
  height: 16px;
  padding: 0;
  border: 0;
  background: linear-gradient(#8888, #8888) center / 32px 4px no-repeat;
  cursor: pointer;
}
.full-window .segments,
.full-window .mouse-help {
  display: none;
}
