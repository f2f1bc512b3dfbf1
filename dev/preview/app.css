@import './fonts.css';

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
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

/* The first load waits while Vite compiles the app. */
#root:empty::before {
  content: 'Loading…';
  margin: auto;
  color: #33617c;
  font: 15px Manrope-Medium;
}
