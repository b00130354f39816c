@font-face {
  font-family: PlusJakartaSans-Medium;
  src: url('../../src/assets/fonts/PlusJakartaSans-Medium.ttf');
}
@font-face {
  font-family: PlusJakartaSans-SemiBold;
  src: url('../../src/assets/fonts/PlusJakartaSans-SemiBold.ttf');
}
@font-face {
  font-family: PlusJakartaSans-Bold;
  src: url('../../src/assets/fonts/PlusJakartaSans-Bold.ttf');
}
@font-face {
  font-family: PlusJakartaSans-ExtraBold;
  src: url('../../src/assets/fonts/PlusJakartaSans-ExtraBold.ttf');
}
@font-face {
  font-family: Ionicons;
  src: url('../../node_modules/@react-native-vector-icons/ionicons/fonts/Ionicons.ttf');
}

html,
body,
#root {
  overflow: clip;
  height: 100%;
  margin: 0;
  text-rendering: geometricPrecision;
}
#root {
  display: flex;
  flex-direction: column;
  background: #152d5e;
}

/* A phone draws no scrollbar track and no focus outline, and does not scale icons with the text. */
* {
  scrollbar-width: none;
}
input,
textarea {
  outline: none;
}
[style*='Ionicons'] {
  text-size-adjust: 100%;
}

.notification-tray {
  position: fixed;
  inset: max(8px, env(safe-area-inset-top)) 8px auto;
  display: grid;
  gap: 6px;
}
.notification-tray button:not([hidden]) {
  display: grid;
  gap: 2px;
  padding: 12px 16px;
  border: 0;
  border-radius: 18px;
  background: #2b2f38;
  box-shadow: 0 6px 20px #0006;
  color: #fff;
  font:
    14px system-ui,
    sans-serif;
  text-align: left;
}

.camera-feed {
  width: 100%;
  height: 100%;
  object-fit: contain;
}
.pdf-pages {
  overflow-y: auto;
  height: 100%;
}
.pdf-pages canvas {
  display: block;
  width: 100%;
  margin-bottom: 8px;
  background: #fff;
}

.date-picker {
  border: 0;
  border-radius: 16px;
}
.date-picker form {
  display: grid;
  gap: 10px;
}
.date-picker input,
.date-picker button {
  min-height: 44px;
  font:
    16px system-ui,
    sans-serif;
}
