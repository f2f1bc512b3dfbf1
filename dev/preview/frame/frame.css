@import '../fonts.css';

body {
  --text: #003a60;
  --text-secondary: #33617c;
  --divider: #e5ebef;

  margin: 0;
  background: #eef2f5;
  color: var(--text);
  font: 15px/1.4 Manrope-SemiBold;
}

main {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: center;
  gap: 24px 56px;
  box-sizing: border-box;
  min-height: 100dvh;
  padding: 16px;
}

iframe {
  width: 390px;
  height: clamp(568px, 100dvh - 56px, 844px);
  border: 12px solid #0d1b26;
  border-radius: 56px;
  background: #fff;
  box-shadow:
    0 0 0 2px #5b6b78,
    0 24px 60px rgb(0 58 96 / 25%);
}

aside {
  display: grid;
  gap: 16px;
  width: 340px;
}

h1 {
  margin: 0;
  font: 32px Manrope-Bold;
}

h2 {
  margin: 0;
  padding: 10px 16px;
  background: #c5edfa;
  font: 14px Manrope-Bold;
}

p,
small {
  display: block;
  margin: 0;
  color: var(--text-secondary);
  font-family: Manrope-Medium;
}

small {
  font-size: 13px;
}

section {
  overflow: hidden;
  border: 1px solid #d5dee5;
  border-radius: 6px;
  background: #fff;
}

.panel-row {
  display: flex;
  align-items: center;
  justify-content: space-between;
  box-sizing: border-box;
  width: 100%;
  padding: 9px 16px;
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
  text-align: left;
  cursor: pointer;
  outline-offset: -2px;
}

.panel-row + .panel-row {
  border-top: 1px solid var(--divider);
}

.panel-row:hover {
  background: #f3faff;
}

[role='switch'] {
  width: 50px;
  height: 30px;
  margin: 0;
  padding: 3px;
  border-radius: 15px;
  background: #7c95a5;
  appearance: none;
  cursor: pointer;

  &::before {
    content: '';
    display: block;
    width: 24px;
    height: 24px;
    border-radius: 50%;
    background: #fff;
    transition: translate 0.15s;
  }

  &:checked {
    background: var(--text);
  }

  &:checked::before {
    translate: 20px;
  }
}

nav {
  display: flex;
  gap: 8px;
}

nav a {
  flex: 1;
  padding: 13px 0;
  border: 1px solid #5691ae;
  border-radius: 6px;
  color: inherit;
  font-size: 14px;
  text-align: center;
  text-decoration: none;
}

nav a:hover {
  background: #fff;
}

/* In a window as narrow as a phone, the app fills it and the panel follows below. */
@media (max-width: 480px) {
  main {
    padding: 0 0 24px;
  }

  iframe {
    width: 100%;
    height: 100dvh;
    border: 0;
    border-radius: 0;
    box-shadow: none;
  }

  aside {
    width: calc(100% - 40px);
  }
}
