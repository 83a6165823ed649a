/* Removes browser decorations that a phone does not draw. */
* {
  outline: none;
  scrollbar-width: none;
}

body {
  -webkit-font-smoothing: antialiased;
  text-rendering: geometricPrecision;
  user-select: none;
}

/* Draws react-native-web's Switch in the size and shape of a phone's. */
div:has(> input[role='switch']) {
  width: 50px !important;
  height: 30px !important;
}
div:has(> input[role='switch']) > div:first-child {
  height: 100% !important;
  border-radius: 15px !important;
}
div:has(> input[role='switch']) > div:nth-child(2) {
  width: 26px !important;
  height: 26px !important;
  margin: 2px !important;
  left: 0 !important;
  background-color: white !important;
}
div:has(> input[role='switch']:checked) > div:nth-child(2) {
  left: 20px !important;
}

/* A browser mounts sheets outside the root view, where the app lock cannot hide them. */
body:has([data-testid='lock-cover']) > :not(#root) {
  display: none !important;
}

/* For the same reason, a stacking context around the toast would keep it under an open sheet. */
#root div:has([data-testid='toast']) {
  z-index: auto !important;
}

/* A browser resets touch-action inside a scroll view, which would cancel horizontal pan gestures. */
[style*='touch-action: pan-y'] * {
  touch-action: pan-y;
}

/* gesture-handler's web build resets touchAction on mount, so the chart would block scrolling. */
[role='img'][style*='touch-action'] {
  touch-action: pan-y !important;
}

/*
 * A phone keeps a covered screen laid out. In a browser the navigators set display: none, so lists
 * would measure every row as 0 high, render all of them and lose their scroll position.
 */
#root [style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
