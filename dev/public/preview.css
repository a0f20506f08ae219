/* The body is the phone's screen. Its transform makes it the containing block of modals. */
html {
  height: 100%;
  background: #d5ddd7;
}

body {
  width: 100%;
  height: 100%;
  margin: 0;
  overflow: clip;
  contain: paint;
  transform: translateZ(0);
}

#root {
  display: flex;
  height: 100%;
}

/* A phone has no scroll bars and no focus ring around text inputs. */
body * {
  scrollbar-width: none;
}

input,
textarea {
  outline: none;
}

#controls {
  box-sizing: border-box;
  inset: 0 auto auto 50%;
  width: max-content;
  max-width: 300px;
  max-height: 100%;
  margin: 0;
  padding: 2px 14px;
  border: 0;
  border-radius: 0 0 14px 14px;
  color: #f4f8f5;
  background: #142019;
  font:
    13px/18px Inter_500Medium,
    system-ui,
    sans-serif;
  translate: -50%;
}

#controls summary {
  font-size: 11px;
  line-height: 14px;
  cursor: pointer;
}

#controls fieldset {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
  margin: 12px 0;
  padding: 0;
  border: 0;
}

#controls legend {
  margin-bottom: 4px;
  padding: 0;
  color: #b5c2ba;
}

#controls p {
  width: 100%;
  margin: 0;
}

#controls [data-spoken-text]::after {
  content: attr(data-spoken-text);
}

#controls input {
  width: 72px;
  zoom: 1;
}

#controls input,
#controls button {
  padding: 4px 10px;
  border: 0;
  border-radius: 999px;
  color: inherit;
  background: #ffffff24;
  font: inherit;
  cursor: pointer;
}

#controls button:disabled {
  opacity: 0.45;
  cursor: default;
}

#controls button[aria-pressed="true"] {
  color: #05261a;
  background: #35d39b;
}

/* A wide window shows the phone in a frame, with the controls beside it. */
@media (min-width: 760px) {
  body {
    width: var(--phone-width);
    height: var(--phone-height);
    margin: 24px 0 24px calc(50% + 30px - var(--phone-width));
    border-radius: var(--phone-radius);
    box-shadow: 0 0 0 8px #07100a;
  }

  #controls {
    inset: 16px auto auto calc(50% + 62px);
    width: 300px;
    max-height: calc(100% - 32px);
    padding: 12px 16px;
    border-radius: 14px;
    translate: none;
  }

  #controls summary {
    font:
      15px/20px Inter_700Bold,
      system-ui,
      sans-serif;
  }
}
