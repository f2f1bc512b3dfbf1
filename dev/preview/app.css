@import './fonts.css';

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

/* Without it, Chromium on Linux rounds each letter's width to a pixel, which a phone does not. */
body * {
  text-rendering: geometricPrecision;
}

#root {
  display: flex;
  flex-direction: column;
}

/* A phone's scroll bars take no width, and its text fields have no focus ring. */
* {
  scrollbar-width: none;
}

input,
textarea,
select {
  outline: none;
}

/* react-native-web ignores thumbColor while a switch is on. */
div:has(+ [role='switch']:checked) {
  background-color: #003a60 !important;
}

/* The first load waits while Vite compiles the app. */
#root:empty::before {
  content: 'Loading…';
  margin: auto;
  color: #33617c;
  font: 15px Manrope-Medium;
}
