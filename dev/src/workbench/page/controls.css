button,
input,
select {
  min-height: 32px;
  padding: 0 10px;
  border: 1.5px solid var(--border);
  border-radius: 10px;
  background: none;
  color: inherit;
  font: inherit;
}

button {
  font-weight: 600;
  white-space: nowrap;
  cursor: pointer;
  &:hover:enabled {
    border-color: var(--primary);
  }
  &:active:enabled {
    scale: 0.97;
  }
  &:disabled {
    opacity: 0.5;
    cursor: default;
  }
  &.primary {
    border-color: var(--primary);
    background: var(--primary);
    color: var(--on-primary);
  }
}

select {
  min-width: 0;
  padding: 0 6px;
  background: var(--card);
  cursor: pointer;
}

.choice {
  margin-top: 2px;
  display: flex;
  padding: 2px;
  border-radius: 11px;
  background: color-mix(in srgb, var(--muted) 12%, transparent);
  button {
    flex: auto;
    min-height: 28px;
    padding: 0 4px;
    border-color: transparent;
  }
  [aria-pressed='true'] {
    background: var(--chosen);
    color: var(--on-primary);
  }
}

.fault {
  display: inline-flex;
  align-items: center;
  gap: 4px;
  min-height: 24px;
  color: var(--muted);
  font-size: 12px;
  white-space: nowrap;
  cursor: pointer;
  input {
    min-height: 0;
    accent-color: var(--heating);
  }
  &:has(:checked) {
    color: var(--heating);
  }
}

.copyable {
  padding: 4px 10px;
  border-style: dashed;
  text-align: left;
  strong {
    font-size: 14px;
    font-variant-numeric: tabular-nums slashed-zero;
    letter-spacing: 0.06em;
  }
}

.badge {
  padding: 2px 8px;
  border-radius: 10px;
  background: color-mix(in srgb, currentColor 10%, transparent);
  color: var(--muted);
  font-size: 11px;
  font-weight: 600;
  white-space: nowrap;
  &.heating {
    color: var(--heating);
  }
  &.cooling {
    color: var(--cooling);
  }
}
