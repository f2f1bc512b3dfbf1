body:has(.system-bars) {
  --inset-top: 24px;
  --inset-bottom: 16px;

  @media (min-height: 700px) {
    --inset-top: 47px;
    --inset-bottom: 34px;
  }

  /* A page cannot set env(safe-area-inset-*), so this overrides the element that measures them. */
  > [style*='safe-area-inset'] {
    padding: var(--inset-top) 0 var(--inset-bottom) !important;
  }
}

.system-bars {
  position: fixed;
  inset: 0;
  z-index: 10000;
  color: #003a60;
  pointer-events: none;
}

.status-bar {
  display: flex;
  align-items: center;
  gap: 4px;
  height: var(--inset-top);
  padding: 0 30px 0 36px;
  font: 15px Manrope-Bold;

  /* Generated content, so that a test's text query matches only the app. */
  &::before {
    content: attr(data-clock);
    flex: 1;
  }
}

.home-indicator {
  position: absolute;
  inset: auto 33% 7px;
  height: 5px;
  border-radius: 3px;
  background: currentColor;
}
