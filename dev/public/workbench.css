html {
  color-scheme: light dark;
  --desk: light-dark(#e9eaed, #08090b);
  --page: light-dark(#ffffff, #14161a);
  --line: light-dark(#d5d7db, #34363a);
  --quiet: light-dark(#5c5e64, #b0b3ba);
  overflow: hidden;
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}
body {
  background: var(--page);
}
#root {
  display: flex;
}
#root:empty::after {
  content: "Starting Fixstamp…";
  margin: auto;
  color: var(--quiet);
  font: 15px system-ui;
}
.panel {
  display: none;
}

@media (min-width: 800px) {
  html {
    display: grid;
    place-items: center;
    background: var(--desk);
  }

  /* The transform keeps sheets and the full-screen viewer inside the phone. */
  body {
    width: 390px;
    height: min(844px, 100vh - 32px);
    margin-right: 352px;
    transform: translateZ(0);
  }

  /* Rounds the corners by painting the desk over them. */
  body::after {
    content: "";
    position: fixed;
    inset: 0;
    z-index: 10000;
    border-radius: 20px;
    box-shadow:
      0 0 0 1px var(--line),
      0 0 0 14px var(--desk);
    pointer-events: none;
  }

  .panel {
    display: block;
    position: fixed;
    inset: 0 auto 0 calc(100% + 32px);
    width: 320px;
    overflow-y: auto;
    font:
      13.5px/1.4 Inter-Medium,
      system-ui;
  }
}

.panel h2 {
  margin: 4px 0;
  font:
    20px Inter-ExtraBold,
    system-ui;
}
.panel p {
  margin: 0;
  color: var(--quiet);
}
.panel fieldset {
  display: grid;
  gap: 8px;
  min-width: 0;
  margin: 12px 0 0;
  padding: 12px 14px;
  border: 0;
  border-radius: 14px;
  background: var(--page);
}
.panel legend {
  float: left;
  padding: 0;
  color: var(--quiet);
  font:
    13px Inter-ExtraBold,
    system-ui;
}
.panel label {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  white-space: nowrap;
}
.panel input {
  min-width: 0;
  font: inherit;
  accent-color: #d9233c;
}
.panel select,
.panel button,
.panel ::file-selector-button {
  padding: 6px 10px;
  border: 1px solid var(--line);
  border-radius: 8px;
  background: var(--page);
  color: inherit;
  font: inherit;
  cursor: pointer;
}
.panel select,
.panel input[type="file"] {
  width: 190px;
}
