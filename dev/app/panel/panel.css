.dev-phone-layout,
.dev-full-width-layout {
  --bar-height: 24px;
  --navy: #0b2a52;
  --primary: #1b62c4;
  --tint: #e6effc;
  --line: #dfe5ee;
  --secondary: #55667f;
  display: flex;
  flex: 1;
  min-width: 0;
  min-height: 0;
}

.dev-phone-layout {
  align-items: center;
  justify-content: center;
  gap: 32px;
  padding: 16px;
  background: #d6dce8;
}
.dev-phone-layout > * {
  box-sizing: border-box;
  height: 100%;
  max-height: 860px;
  box-shadow: 0 12px 32px #0b2a5226;
}
.dev-phone-layout > iframe {
  width: 406px;
  border: 8px solid #0e121a;
  border-radius: 28px;
  background: var(--navy);
}
.dev-phone-layout > .dev-panel {
  border-radius: 16px;
}

.dev-full-width-layout {
  flex-direction: column;
}
.dev-full-width-layout > .dev-panel {
  position: fixed;
  inset: var(--bar-height) 0 0 auto;
  box-shadow: 0 12px 32px #0b2a5259;
}
.dev-bar {
  flex: none;
  height: var(--bar-height);
  border: 0;
  background: #0e121a;
  color: #e8ecf3;
  font:
    600 12px system-ui,
    sans-serif;
  cursor: pointer;
}
.dev-app {
  display: flex;
  flex: 1;
  flex-direction: column;
  min-height: 0;
  isolation: isolate;
}

.dev-panel {
  box-sizing: border-box;
  width: min(430px, 100vw);
  padding: 4px 20px 8px;
  overflow-y: auto;
  background: #fff;
  color: var(--navy);
  color-scheme: light;
  font:
    13px/1.4 system-ui,
    sans-serif;
}
.dev-panel header {
  display: flex;
  align-items: center;
  gap: 6px;
  padding: 10px 0;
}
.dev-panel h1 {
  flex: 1;
  margin: 0;
  font-size: 16px;
}
.dev-panel h2 {
  display: flex;
  justify-content: space-between;
  margin: 0 0 6px;
  font-size: 13px;
}
.dev-panel h3 {
  margin: 11px 0 0;
  color: var(--secondary);
  font: inherit;
}
.dev-panel fieldset {
  min-width: 0;
  margin: 0;
  padding: 0;
  border: 0;
}
.dev-panel fieldset:disabled {
  opacity: 0.5;
}
.dev-panel section {
  padding: 12px 0;
  border-top: 1px solid var(--line);
}
.dev-panel :is(button, input) {
  box-sizing: border-box;
  min-height: 30px;
  padding: 4px 10px;
  border: 1px solid var(--line);
  border-radius: 8px;
  background: #fff;
  color: inherit;
  font: inherit;
}
.dev-panel :is(button, summary) {
  cursor: pointer;
}
.dev-panel button:hover {
  background: var(--tint);
}
.dev-panel button[aria-pressed='true'] {
  border-color: var(--primary);
  background: var(--primary);
  color: #fff;
}
.dev-panel :is(summary, output, a) {
  color: var(--primary);
}
.dev-panel summary {
  padding-top: 6px;
}
.dev-panel :is(p, small) {
  display: block;
  margin: 0;
  color: var(--secondary);
  font-size: 12px;
}
.dev-panel [role='alert'] {
  margin-bottom: 10px;
  padding: 8px 10px;
  border-radius: 8px;
  background: #fde7e7;
  color: #b92a2a;
}
.dev-panel ul {
  margin: 0;
  padding: 0;
  list-style: none;
}
.dev-panel li {
  margin-top: 6px;
  padding: 8px 10px;
  border-radius: 8px;
  background: #f2f4f9;
  overflow-wrap: anywhere;
  white-space: pre-wrap;
}

.dev-row {
  display: flex;
  flex-wrap: wrap;
  gap: 5px;
  margin-top: 5px;
}
.dev-field {
  display: grid;
  grid-template-columns: 76px 1fr;
  margin-top: 3px;
}
.dev-account {
  display: grid;
  grid-template-columns: 112px 1fr auto;
  align-items: center;
  gap: 6px;
  width: 100%;
  margin-top: 4px;
  text-align: left;
}

@media (max-width: 899px) {
  .dev-wide-only {
    display: none;
  }
}
