/* Dark and neutral, so that a stand-in is not mistaken for one of the app's screens. */
.system-dialog {
  display: flex;
  flex-direction: column;
  gap: 12px;
  box-sizing: border-box;
  width: 100%;
  max-width: 480px;
  max-height: 100%;
  margin: auto auto 0;
  padding: 16px 16px calc(16px + var(--inset-bottom, 0px));
  border: 0;
  border-radius: 20px 20px 0 0;
  background: #1c1c1e;
  color: #fff;
  color-scheme: dark;
  font: 15px Manrope-Medium;

  &::backdrop {
    background: rgb(0 0 0 / 55%);
  }

  header,
  form,
  label,
  .button-row {
    display: flex;
    align-items: center;
    gap: 8px;
  }

  h2 {
    flex: 1;
    margin: 0;
    font: 20px Manrope-Bold;
  }

  h3 {
    margin: 4px 0 0;
    color: #aeaeb2;
    font: 13px Manrope-SemiBold;
  }

  button,
  form input {
    box-sizing: border-box;
    min-height: 48px;
    padding: 0 14px;
    border: 0;
    border-radius: 10px;
    background: #3a3a3c;
    color: inherit;
    font: inherit;
  }

  button {
    cursor: pointer;
  }

  button:hover {
    filter: brightness(1.2);
  }

  button[type='submit'] {
    background: #ffd60a;
    color: #1c1c1e;
    font-family: Manrope-Bold;
  }

  form input {
    flex: 1;
    min-width: 0;
    border: 1px solid #636366;
    background: none;
  }

  form input:focus {
    border-color: #ffd60a;
  }

  input[type='checkbox'] {
    width: 20px;
    height: 20px;
    margin: 8px 0;
    accent-color: #ffd60a;
  }

  .button-row button {
    flex: 1;
  }

  .sample-photos {
    display: grid;
    grid-template-columns: repeat(3, 1fr);
    gap: 8px;
  }

  .sample-photos button {
    padding: 0 0 6px;
    overflow: hidden;
  }

  .sample-photos img {
    display: block;
    width: 100%;
    aspect-ratio: 4 / 3;
    margin-bottom: 6px;
    object-fit: cover;
  }
}

.pdf-view {
  flex: 1 1 0;
  align-self: stretch;
  min-height: 0;
  overflow-y: auto;
  background: #e5ebef;

  canvas {
    display: block;
    width: 100%;
  }

  canvas + canvas {
    margin-top: 10px;
  }
}
