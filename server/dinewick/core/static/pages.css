@font-face {
  font-family: 'Plus Jakarta Sans';
  src: url('plus-jakarta-sans.ttf');
  font-weight: 200 800;
  font-display: swap;
}

:root {
  color-scheme: light dark;
  --primary: #4350d8;
  --on-primary: #ffffff;
  --primary-container: #eceeff;
  --heading: #1f2757;
  --text: #273060;
  --text-muted: #566089;
  --background: #f3f6fd;
  --surface: #ffffff;
  --outline-variant: #e1e7f6;
  --outline: #b9c3e6;
  --success: #0e7442;
  --success-container: #e3f6eb;
  --error: #bc2a32;
  --error-container: #fdebec;
  --star: #e39a0b;
  --on-brand: #ffffff;
  --brand-gradient: linear-gradient(135deg, #3f46c8, #4350d8, #2673cc);
}

@media (prefers-color-scheme: dark) {
  :root {
    --primary: #9ca8ff;
    --on-primary: #11163a;
    --primary-container: #252c55;
    --heading: #eef0ff;
    --text: #d6dbf2;
    --text-muted: #a5adcd;
    --background: #0e1325;
    --surface: #181e36;
    --outline-variant: #2a3256;
    --outline: #46507e;
    --success: #5fdca0;
    --success-container: #12321f;
    --error: #ff9094;
    --error-container: #3d1719;
    --star: #f7bb55;
  }
}

* {
  box-sizing: border-box;
}

[hidden] {
  display: none !important;
}

body {
  margin: 0;
  background: var(--surface);
  color: var(--text);
  font:
    400 1rem/1.5 'Plus Jakarta Sans',
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

:focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: 2px;
}

a {
  color: var(--primary);
}

h1,
h2 {
  margin: 0 0 4px;
  color: var(--heading);
  font-size: 1.375rem;
  line-height: 1.3;
}

h2 {
  font-size: 1.0625rem;
}

.hero {
  padding: calc(40px + env(safe-area-inset-top)) 24px 60px;
  background: var(--brand-gradient);
  color: var(--on-brand);
  text-align: center;
}

.hero p {
  margin: 0;
}

.brand {
  font-size: 1.625rem;
  font-weight: 700;
  line-height: 1.3;
}

.sheet {
  max-width: 480px;
  margin: -28px auto 0;
  padding: 28px 24px calc(32px + env(safe-area-inset-bottom));
  border-radius: 28px 28px 0 0;
  background: var(--surface);
}

@media (max-height: 700px) {
  .hero {
    padding-top: calc(14px + env(safe-area-inset-top));
    padding-bottom: 42px;
  }

  .brand {
    font-size: 1.375rem;
  }

  .sheet {
    padding-top: 20px;
  }
}

@media (max-width: 359px) {
  .sheet {
    padding-inline: 16px;
  }
}

@media (min-width: 520px) {
  body {
    background: var(--background);
  }

  .sheet {
    margin-bottom: 40px;
    border: 1px solid var(--outline-variant);
    border-radius: 28px;
  }
}

.lead {
  margin: 0 0 20px;
  color: var(--text-muted);
}

.icon {
  flex: none;
  width: 22px;
  fill: none;
  stroke: currentColor;
  stroke-width: 1.8;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.tile {
  display: grid;
  flex: none;
  place-items: center;
  width: 40px;
  height: 40px;
  border-radius: 10px;
  background: var(--primary-container);
  color: var(--primary);
}

.symbol {
  display: grid;
  place-items: center;
  width: 80px;
  height: 80px;
  margin: 16px auto;
  border-radius: 50%;
  background: var(--success-container);
  color: var(--success);
}

.symbol-error {
  background: var(--error-container);
  color: var(--error);
}

.symbol .icon {
  width: 40px;
  stroke-width: 2.2;
}

.symbol ~ h1,
.symbol ~ .lead {
  text-align: center;
}

fieldset {
  min-width: 0;
  margin: 0;
  padding: 0;
  border: 0;
}

.field {
  margin-bottom: 16px;
}

.field > label:not(.choice),
.field > legend {
  display: block;
  margin-bottom: 6px;
  padding: 0;
  color: var(--heading);
  font-size: 0.9375rem;
  font-weight: 600;
}

.field > input,
.field > textarea {
  display: block;
  width: 100%;
  min-height: 52px;
  padding: 13px 16px;
  border: 1px solid var(--outline);
  border-radius: 14px;
  background: var(--surface);
  color: inherit;
  font: inherit;
}

.field > [aria-invalid='true'] {
  border-color: var(--error);
}

.hint,
.error {
  margin: 6px 0 0;
  color: var(--text-muted);
  font-size: 0.8125rem;
}

.error {
  color: var(--error);
  font-weight: 600;
}

.choice {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: 56px;
  margin-bottom: 8px;
  padding: 12px 16px;
  border: 1px solid var(--outline);
  border-radius: 14px;
  cursor: pointer;
}

.choice:has(:checked) {
  border-color: var(--primary);
  background: var(--primary-container);
}

.choice input {
  flex: none;
  width: 20px;
  height: 20px;
  margin: 0;
  accent-color: var(--primary);
}

.choice strong {
  color: var(--heading);
}

.choice small {
  display: block;
  color: var(--text-muted);
}

.button {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  width: 100%;
  min-height: 52px;
  margin-top: 12px;
  padding: 12px 16px;
  border: 0;
  border-radius: 14px;
  background: var(--primary);
  color: var(--on-primary);
  font: inherit;
  font-weight: 700;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
}

.button:active {
  opacity: 0.85;
}

.button-tonal {
  background: var(--primary-container);
  color: var(--primary);
}

.button-danger {
  background: var(--error);
}
