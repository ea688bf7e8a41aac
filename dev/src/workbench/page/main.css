@import './theme.css';
@import './controls.css';

header {
  position: sticky;
  top: 0;
  z-index: 1;
  display: flex;
  align-items: center;
  gap: 16px;
  height: 52px;
  padding: 0 24px;
  background: var(--header);
  border-bottom: 1px solid var(--border);
  h1 {
    padding-left: 16px;
    border-left: 1px solid var(--border);
    font-size: 14px;
    font-weight: 600;
  }
  p {
    flex: 1;
    color: var(--heating);
    font-weight: 600;
    text-align: center;
  }
  a {
    color: var(--primary);
    font-weight: 600;
  }
}

.wordmark {
  color: var(--primary);
  font-size: 16px;
  font-weight: 800;
  letter-spacing: 0.14em;
  text-transform: uppercase;
}

main {
  display: flex;
  justify-content: center;
  align-items: start;
  gap: 24px;
  max-width: 1760px;
  margin: auto;
  padding: 16px 24px;
}

iframe {
  position: sticky;
  top: 68px;
  flex: none;
  box-sizing: content-box;
  width: 390px;
  height: clamp(520px, 100vh - 100px, 844px);
  border: 8px solid var(--bezel);
  border-radius: 32px;
  background: var(--page);
}

@media (width < 800px) {
  main {
    flex-wrap: wrap;
  }
  iframe {
    position: static;
  }
}

.panels {
  display: flex;
  flex: 1 1 300px;
  flex-wrap: wrap;
  gap: 12px;
}

.column {
  display: flex;
  flex: 1 1 290px;
  flex-direction: column;
  gap: 12px;
  min-width: 0;
  &.wide {
    flex: 12 1 340px;
  }
}

section,
article {
  display: flex;
  flex-direction: column;
  gap: 10px;
  padding: 14px;
  background: var(--card);
  border: 1.5px solid var(--border);
  border-radius: 12px;
}

.rooms {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(220px, 1fr));
  align-items: start;
  gap: 10px;
}

article {
  gap: 8px;
  padding: 12px;
  &.plant {
    grid-column: 1 / -1;
  }
  &.airing {
    --chosen: var(--window);
    border-color: var(--window);
  }
}

.row {
  display: flex;
  align-items: center;
  gap: 8px;
  &.spread {
    justify-content: space-between;
  }
  &.fill {
    flex-wrap: wrap;
    gap: 6px;
    > * {
      flex: auto;
    }
  }
}

.faults {
  display: flex;
  flex-wrap: wrap;
  gap: 0 10px;
}

.outputs {
  display: grid;
  align-content: center;
  min-height: 36px;
  text-align: right;
}

.devices {
  padding-top: 6px;
  border-top: 1px solid var(--border);
  summary {
    line-height: 24px;
    font-weight: 600;
    cursor: pointer;
    .badge {
      margin-left: 6px;
    }
  }
  ul {
    display: grid;
    grid-template-columns: repeat(auto-fill, minmax(190px, 1fr));
    gap: 0 36px;
    margin: 0;
    padding: 0;
  }
  li {
    display: grid;
    gap: 2px;
    margin-top: 8px;
    overflow-wrap: anywhere;
    strong + small {
      display: block;
    }
    select {
      flex: 1;
      width: 0;
    }
    &.broken select {
      border-color: var(--heating);
    }
  }
  > select {
    width: 100%;
    margin-top: 12px;
    border-style: dashed;
  }
}

.dial {
  display: flex;
  align-items: center;
  gap: 8px;
  min-height: 32px;
  small {
    flex: 1;
  }
  strong {
    width: 44px;
    text-align: center;
  }
  button {
    width: 36px;
  }
}

.mails {
  display: grid;
  gap: 10px;
  max-height: 220px;
  overflow-y: auto;
}

.mail {
  display: flex;
  align-items: start;
  gap: 8px;
  details {
    flex: 1;
    overflow-wrap: anywhere;
  }
  summary {
    cursor: pointer;
  }
  p {
    margin-top: 8px;
    white-space: pre-wrap;
  }
}
