html,
body,
#root {
  height: 100%;
}

body {
  overflow: hidden;
  overscroll-behavior: none;
  background: #faf9f6;
}

#root {
  display: flex;
}

@media (prefers-color-scheme: dark) {
  body {
    background: #0b0f19;
  }
}
