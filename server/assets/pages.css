@font-face {
  font-family: Inter;
  font-weight: 100 900;
  font-display: swap;
  src: url('inter.woff2') format('woff2');
}

:root {
  color-scheme: light dark;
  --primary: #086eae;
  --on-primary: #ffffff;
  --primary-tint: #e1f2fc;
  --background: #f4f7fa;
  --surface: #ffffff;
  --text: #14202b;
  --text-muted: #55636f;
  --border: #dfe6ec;
  --input-border: #8494a3;
  --danger: #c02626;
  --accent: #ffb020;
  --sky: #c3e6fb;
  --dawn: #fff1d6;
}

@media (prefers-color-scheme: dark) {
  :root {
    --primary: #6cc3f2;
    --on-primary: #06243a;
    --primary-tint: #14344a;
    --background: #0d151c;
    --surface: #18232d;
    --text: #eef3f7;
    --text-muted: #a3b2bf;
    --border: #2b3a47;
    --input-border: #66798a;
    --danger: #ff8f8f;
    --sky: #14344a;
    --dawn: #122431;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

html {
  background: var(--background) linear-gradient(var(--sky), var(--dawn) 55%, var(--background))
    top / 100% 320px no-repeat;
}

body {
  max-width: 680px;
  margin: 0 auto;
  padding: 16px;
  color: var(--text);
  font:
    1rem/1.5 Inter,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

:focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: 2px;
}

a {
  color: inherit;
  text-decoration: none;
}

:is(a, button):active {
  opacity: 0.7;
}

h1 {
  margin-top: 32px;
  font-size: clamp(1.75rem, 6vw, 2.25rem);
  font-weight: 800;
  line-height: 1.2;
  letter-spacing: -0.02em;
}

h2 {
  font-size: 1.0625rem;
  line-height: 1.3;
}

header {
  display: flex;
  align-items: center;
  justify-content: space-between;
}

main,
ul,
.card {
  display: grid;
  gap: 12px;
}

ul {
  padding-left: 20px;
}

li::marker {
  color: var(--accent);
}

nav {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  margin: 24px 0;
}

header a,
nav a {
  display: flex;
  align-items: center;
  min-height: 44px;
  border-radius: 22px;
}

nav a {
  padding: 0 12px;
  color: var(--primary);
  font-size: 0.875rem;
  font-weight: 600;
}

nav a[aria-current='true'] {
  background: var(--primary-tint);
}

label {
  margin-bottom: -6px;
  font-size: 0.875rem;
  font-weight: 600;
}

input {
  width: 100%;
  height: 52px;
  padding: 0 16px;
  border: 1px solid var(--input-border);
  border-radius: 14px;
  background: var(--surface);
  color: inherit;
  font: inherit;
}

input:focus-visible {
  outline-offset: -2px;
}

input[aria-invalid='true'] {
  border: 2px solid var(--danger);
}

.brand {
  gap: 10px;
  font-size: 1.375rem;
  font-weight: 800;
  letter-spacing: -0.02em;
}

.language {
  padding: 0 16px;
  background: var(--surface);
  font-size: 0.875rem;
  font-weight: 600;
}

.summary {
  margin-bottom: 12px;
  color: var(--text-muted);
  font-size: 1.0625rem;
}

.card {
  padding: 20px;
  border-radius: 20px;
  background: var(--surface);
  box-shadow: 0 2px 8px rgb(20 32 43 / 6%);
}

.code {
  font-size: 1.5rem;
  font-weight: 700;
  letter-spacing: 0.3em;
  text-align: center;
}

.error {
  color: var(--danger);
  font-size: 0.875rem;
  font-weight: 600;
}

.hint {
  color: var(--text-muted);
  font-size: 0.875rem;
}

.button {
  display: grid;
  place-items: center;
  min-height: 52px;
  padding: 8px 16px;
  border: 0;
  border-radius: 14px;
  background: var(--primary);
  color: var(--on-primary);
  font: inherit;
  font-weight: 700;
  text-align: center;
  cursor: pointer;
}

.button.danger {
  background: var(--danger);
}

.button.secondary {
  background: var(--primary-tint);
  color: var(--primary);
}
