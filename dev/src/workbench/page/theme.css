@font-face {
  font-family: Inter;
  font-weight: 400;
  src: url('@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf');
}
@font-face {
  font-family: Inter;
  font-weight: 600;
  src: url('@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf');
}
@font-face {
  font-family: Inter;
  font-weight: 800;
  src: url('@expo-google-fonts/inter/800ExtraBold/Inter_800ExtraBold.ttf');
}

:root {
  color-scheme: light dark;
  --primary: light-dark(#0f766e, #2dd4bf);
  --on-primary: light-dark(#ffffff, #0b0f19);
  --page: light-dark(#faf9f6, #0b0f19);
  --header: light-dark(#ffffff, #0f172a);
  --card: light-dark(#ffffff, #1e293b);
  --text: light-dark(#0f172a, #f8fafc);
  --muted: light-dark(#5b6b80, #94a3b8);
  --border: light-dark(#e2e8f0, #334155);
  --bezel: light-dark(#0f172a, #334155);
  --window: light-dark(#7e22ce, #c084fc);
  --heating: light-dark(#c81e1e, #f87171);
  --cooling: light-dark(#0e7490, #22d3ee);
  --chosen: var(--primary);
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  background: var(--page);
  color: var(--text);
  font:
    13px/1.45 Inter,
    sans-serif;
}

h2 {
  font-size: 12px;
  font-weight: 800;
  letter-spacing: 0.1em;
  text-transform: uppercase;
  overflow-wrap: anywhere;
  &::after {
    content: ' •' / '';
    color: var(--primary);
  }
}

h3 {
  font-size: 14px;
  font-weight: 800;
  overflow-wrap: anywhere;
}

strong {
  font-weight: 600;
}

small {
  display: block;
  color: var(--muted);
  font-size: 12px;
  font-weight: 400;
}

.figure {
  font-size: 22px;
  font-weight: 800;
  font-variant-numeric: tabular-nums;
  line-height: 1.3;
}
