.dev-workbench {
  display: flex;
  flex: 1;
  min-width: 0;
  font-family: -apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, Helvetica, Arial, sans-serif;
}

.dark .dev-workbench {
  color-scheme: dark;
}

.dev-phone {
  display: flex;
  flex: 1;
  flex-direction: column;
  min-width: 0;
  /* Clips descendants, and makes the frame the containing block of fixed-position ones. */
  contain: strict;
}

/* Equal to WIDE_WINDOW_QUERY in workbench.tsx. The widest upright tablet is 1032 px. */
@media (min-width: 1040px) {
  .dev-workbench {
    align-items: center;
    justify-content: center;
    gap: 44px;
    padding: 0 16px 0 44px;
    background: var(--color-border);
  }

  .dark .dev-workbench {
    background: var(--color-sky-zenith);
  }

  .dev-phone {
    flex: none;
    width: 390px;
    height: min(844px, 100% - 48px);
    border-radius: 28px;
    box-shadow:
      0 0 0 9px #26231f,
      0 0 0 11px #7a7165,
      0 24px 48px 4px rgb(53 47 40 / 35%);
  }
}

/* The attribute selectors outrank the toaster's own style sheet. */
.dev-phone .dev-toaster[data-sonner-toaster],
.dev-phone .dev-toaster[data-sonner-toaster] * {
  font-family: inherit;
  pointer-events: none;
}

.dev-toast {
  display: flex;
  justify-content: center;
  width: 100%;
}

.dev-toast [data-content] {
  padding: 11px 20px;
  border-radius: 22px;
  background: var(--color-foreground);
  box-shadow: 0 6px 20px rgb(0 0 0 / 20%);
  color: var(--color-background);
  font-size: 15px;
  line-height: 20px;
  text-align: center;
}

.dev-reminder {
  position: absolute;
  inset: 8px 8px auto;
  z-index: 1000;
  display: flex;
  align-items: flex-start;
  border: 1px solid var(--color-border);
  border-radius: 22px;
  background: var(--color-card);
  box-shadow: 0 10px 30px rgb(0 0 0 / 25%);
  color: var(--color-foreground);
}

.dev-reminder-content {
  display: flex;
  flex: 1;
  align-items: center;
  gap: 12px;
  padding: 14px 0 14px 14px;
  font-size: 15px;
  line-height: 20px;
  text-align: left;
  overflow-wrap: anywhere;
  cursor: pointer;
}

.dev-reminder-content img {
  flex: none;
  width: 38px;
  height: 38px;
  border-radius: 9px;
}

.dev-reminder-content strong {
  display: block;
  font-weight: 600;
}

.dev-reminder-clear {
  width: 44px;
  height: 44px;
  font-size: 20px;
  cursor: pointer;
}

.dev-time-picker {
  box-sizing: border-box;
  height: 44px;
  padding: 0 12px;
  border-radius: 12px;
  background: var(--color-background);
  color: var(--color-foreground);
  font-size: 17px;
  font-variant-numeric: tabular-nums;
  outline-color: var(--color-primary);
}

.dev-time-picker::-webkit-calendar-picker-indicator {
  display: none;
}
