.dev-panel {
  display: flex;
  flex: 0 1 760px;
  flex-direction: column;
  justify-content: safe center;
  gap: 12px;
  box-sizing: border-box;
  min-width: 0;
  height: 100%;
  padding: 16px 12px 16px 4px;
  overflow-y: auto;
  color: var(--color-foreground);
  font-size: 13px;
  line-height: 18px;
  scrollbar-width: thin;
}

.dev-panel :focus-visible {
  outline: 2px solid var(--color-primary);
  outline-offset: 1px;
}

.dev-panel > header {
  display: grid;
  grid-template-columns: 44px 1fr auto;
  align-items: center;
  gap: 12px;
}

.dev-panel > header img {
  width: 44px;
  height: 44px;
  border-radius: 10px;
  box-shadow: 0 1px 4px rgb(53 47 40 / 25%);
}

.dev-panel h1 {
  margin: 0;
  font:
    22px / 26px var(--font-serif),
    Georgia,
    serif;
}

.dev-columns {
  display: flex;
  flex-wrap: wrap;
  gap: 12px;
  /* With the header, this equals the height of the phone's screen. */
  min-height: min(788px, 100vh - 104px);
  flex: none;
}

.dev-columns > div {
  display: flex;
  flex: 1 1 300px;
  flex-direction: column;
  gap: 12px;
  min-width: 0;
}

/* The width of the widget previews plus the section's padding. */
.dev-columns > div:last-child {
  flex-basis: 396px;
}

.dev-columns > div:first-child > .dev-section,
.dev-columns > div:last-child > .dev-section:last-child {
  flex-grow: 1;
}

.dev-section {
  display: flex;
  flex-direction: column;
  gap: 6px;
  padding: 14px 16px;
  border-radius: 16px;
  background: var(--color-card);
  box-shadow: 0 1px 2px rgb(53 47 40 / 8%);
}

.dev-section > h2 {
  margin: 0 0 2px;
  color: var(--color-primary);
  font-size: 11px;
  font-weight: 700;
  letter-spacing: 0.08em;
  text-transform: uppercase;
}

.dev-note {
  margin: 0;
  color: var(--color-muted-foreground);
  font-size: 12px;
}

.dev-field {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
  min-height: 30px;
  white-space: nowrap;
  cursor: pointer;
}

.dev-field select,
.dev-field [type="datetime-local"],
.dev-action {
  box-sizing: border-box;
  height: 30px;
  padding: 0 8px;
  border: 1px solid var(--color-border);
  border-radius: 8px;
  background: var(--color-card);
  color: inherit;
  font: inherit;
}

.dev-field select,
.dev-field [type="datetime-local"] {
  flex: 0 1 190px;
  min-width: 0;
}

.dev-field [type="checkbox"] {
  flex: none;
  width: 36px;
  height: 22px;
  margin: 0;
  border-radius: 11px;
  background: radial-gradient(circle, var(--color-card) 8px, transparent 9px) left / 22px 22px no-repeat
    var(--color-input);
  appearance: none;
  cursor: pointer;
  transition: background 150ms;
}

.dev-field [type="checkbox"]:checked {
  background-color: var(--color-primary);
  background-position: right;
}

.dev-actions {
  display: flex;
  gap: 6px;
}

.dev-action {
  flex: 1;
  background: var(--color-background);
  font-weight: 500;
  white-space: nowrap;
  cursor: pointer;
}

.dev-action[data-primary="true"] {
  border-color: transparent;
  background: var(--color-primary);
  color: var(--color-primary-foreground);
}

.dev-action:enabled:hover {
  filter: brightness(0.96);
}

.dev-action:enabled:active {
  scale: 0.97;
}

.dev-action:disabled {
  opacity: 0.5;
  cursor: default;
}

.dev-schedule {
  flex: 1 1 0px;
  min-height: 100px;
  margin: 0;
  padding: 0;
  overflow-y: auto;
  font-size: 12px;
  scrollbar-width: thin;
}

.dev-schedule li {
  display: flex;
  gap: 8px;
  padding: 3px 0;
  border-top: 1px solid var(--color-border);
  white-space: nowrap;
}

.dev-schedule time {
  flex: none;
  min-width: 88px;
  color: var(--color-muted-foreground);
  font-variant-numeric: tabular-nums;
}

.dev-schedule span {
  overflow: hidden;
  text-overflow: ellipsis;
}
