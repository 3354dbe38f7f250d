@font-face {
  font-family: 'Fraunces';
  font-weight: 800;
  font-display: swap;
  src: url(Fraunces-ExtraBold.ttf);
}

@font-face {
  font-family: 'Plus Jakarta Sans';
  font-weight: 400;
  font-display: swap;
  src: url(PlusJakartaSans-Regular.ttf);
}

@font-face {
  font-family: 'Plus Jakarta Sans';
  font-weight: 700;
  font-display: swap;
  src: url(PlusJakartaSans-Bold.ttf);
}

/* The app's color tokens. */
:root {
  --background: #faf6ef;
  --surface: #ffffff;
  --border: #e6dfd4;
  --text: #1e1a16;
  --text-muted: #6b6158;
  --primary: #23408e;
  --primary-muted: #e6ebf8;
  --on-primary: #ffffff;
  --clean: #17693f;
  --clean-muted: #e1f2e7;
  --mid: #835400;
  --mid-muted: #fff0cc;
  --cooked: #b0241c;
  --cooked-muted: #fce6e3;
  --unrated: #595d62;
  --unrated-muted: #ebebec;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #15120f;
    --surface: #221e1a;
    --border: #39332d;
    --text: #f6f1e9;
    --text-muted: #b2a89d;
    --primary: #a9bdff;
    --primary-muted: #222b47;
    --on-primary: #101a38;
    --clean: #74d9a4;
    --clean-muted: #143324;
    --mid: #f5c65b;
    --mid-muted: #3a2c0a;
    --cooked: #ffa197;
    --cooked-muted: #451a16;
    --unrated: #bdc0c4;
    --unrated-muted: #303134;
  }
}

.clean {
  --verdict: var(--clean);
  --verdict-muted: var(--clean-muted);
  --verdict-fill: #1f8552;
}

.mid {
  --verdict: var(--mid);
  --verdict-muted: var(--mid-muted);
  --verdict-fill: #f0b323;
}

.cooked {
  --verdict: var(--cooked);
  --verdict-muted: var(--cooked-muted);
  --verdict-fill: #cf3226;
}

.unrated {
  --verdict: var(--unrated);
  --verdict-muted: var(--unrated-muted);
  --verdict-fill: #8b8f94;
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  max-width: 30rem;
  margin: 0 auto;
  padding: 20px 20px 40px;
  background: var(--background);
  color: var(--text);
  font:
    1rem/1.45 'Plus Jakarta Sans',
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

header,
h1,
.badge span {
  font-family: Fraunces, Georgia, serif;
  font-weight: 800;
}

header {
  display: flex;
  align-items: center;
  gap: 10px;
  margin-bottom: 36px;
  font-size: 1.25rem;
}

header img {
  border-radius: 8px;
}

h1 {
  margin-bottom: 6px;
  font-size: 1.875rem;
  line-height: 1.15;
}

footer {
  display: grid;
  gap: 8px;
  margin-top: 28px;
}

footer p {
  font-size: 0.8125rem;
}

.muted {
  color: var(--text-muted);
  font-size: 0.9375rem;
}

.card {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 18px;
  margin: 20px 0;
  padding: 18px;
  border-radius: 20px;
  background: var(--surface);
  box-shadow: 0 2px 12px rgb(30 26 22 / 7%);
}

.card > :last-child {
  flex: 1 1 8rem;
}

.badge {
  display: flex;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  min-width: 5.5rem;
  height: 6.25rem;
  padding: 0 6px;
  border: 4px solid var(--verdict-fill);
  border-radius: 20px;
  background: var(--surface);
  color: var(--verdict);
  line-height: 1.05;
}

.badge .symbol {
  font-size: 3.25rem;
}

.badge .word {
  font-size: 1.375rem;
}

.badge small {
  font-size: 0.875rem;
  font-weight: 700;
}

.chip {
  display: inline-flex;
  align-items: center;
  gap: 6px;
  margin-bottom: 8px;
  padding: 5px 14px 5px 11px;
  border-radius: 999px;
  background: var(--verdict-muted);
  color: var(--verdict);
  font-size: 1.125rem;
  font-weight: 700;
}

.chip svg {
  width: 1.1em;
  height: 1.1em;
  fill: none;
  stroke: currentcolor;
  stroke-width: 2.25;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.notice {
  margin-bottom: 20px;
  padding: 14px 16px;
  border-radius: 16px;
  background: var(--primary-muted);
  color: var(--primary);
  font-size: 0.875rem;
}

.notice + .notice {
  margin-top: -10px;
}

.button {
  display: block;
  margin-top: 10px;
  padding: 14px 24px;
  border: 1px solid var(--border);
  border-radius: 999px;
  background: var(--surface);
  color: var(--text);
  font-weight: 700;
  text-align: center;
  text-decoration: none;
}

.button.primary {
  border-color: var(--primary);
  background: var(--primary);
  color: var(--on-primary);
}

.button:active {
  opacity: 0.75;
}

.error {
  display: grid;
  justify-items: center;
  gap: 8px;
  padding-top: 12vh;
  text-align: center;
}

.error .badge {
  margin-bottom: 20px;
  rotate: -6deg;
}
