:root {
  color-scheme: light dark;
  --primary: light-dark(#4350d8, #9ca8ff);
  --on-primary: light-dark(#fff, #11163a);
  --text: light-dark(#273060, #d6dbf2);
  --muted: light-dark(#566089, #a5adcd);
  --background: light-dark(#f3f6fd, #0e1325);
  --surface: light-dark(#fff, #181e36);
  --border: light-dark(#e1e7f6, #2a3256);
  --outline: light-dark(#b9c3e6, #46507e);
}

* {
  box-sizing: border-box;
}
body {
  margin: 0;
  background: var(--background);
  color: var(--text);
  font:
    15px/1.45 system-ui,
    sans-serif;
}
h1,
h2,
p,
blockquote {
  margin: 0;
}
h1 {
  font-size: 22px;
}
h2 {
  font-size: 16px;
}
a,
summary {
  color: var(--primary);
  cursor: pointer;
}

header {
  display: flex;
  flex-wrap: wrap;
  gap: 8px 24px;
  align-items: center;
  padding: 12px 24px;
  background: #4350d8;
  color: #fff;
}
header nav {
  display: flex;
  gap: 4px;
}
header a {
  padding: 8px 14px;
  border-radius: 99px;
  color: inherit;
  text-decoration: none;
}
header a[aria-current] {
  background: #fff;
  color: #4350d8;
  font-weight: 600;
}

main {
  max-width: 1100px;
  margin: 0 auto;
  padding: 24px 16px;
}
main.narrow {
  max-width: 460px;
  padding-top: 15vh;
}
main,
aside,
section,
form,
blockquote,
.card {
  display: grid;
  gap: 12px;
  align-content: start;
  min-width: 0;
}
.columns {
  display: grid;
  gap: 24px;
}
@media (min-width: 820px) {
  .columns {
    grid-template-columns: 360px 1fr;
  }
}
.row {
  display: flex;
  flex-wrap: wrap;
  gap: 8px 12px;
  align-items: center;
}
.row > label:first-child {
  flex: 1;
}

.card {
  padding: 16px;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--surface);
  overflow-wrap: anywhere;
}
.pill {
  padding: 8px 14px;
  border: 1px solid var(--outline);
  border-radius: 99px;
  background: var(--surface);
  text-decoration: none;
}
.muted,
label {
  color: var(--muted);
  font-size: 13px;
}
.text {
  white-space: pre-wrap;
}
.stars {
  color: #e39a0b;
}
blockquote {
  padding: 12px;
  border-radius: 10px;
  background: var(--background);
}
details > form,
iframe {
  margin-top: 12px;
}
iframe {
  width: 100%;
  height: 640px;
  border: 1px solid var(--border);
  border-radius: 10px;
}

label {
  display: grid;
  gap: 4px;
}
label.checkbox {
  display: flex;
  align-items: center;
}
input,
select,
textarea,
button {
  padding: 8px 12px;
  border: 1px solid var(--outline);
  border-radius: 10px;
  background: var(--surface);
  color: var(--text);
  font:
    15px system-ui,
    sans-serif;
}
button {
  justify-self: start;
  cursor: pointer;
}
button.primary,
.pill[aria-current] {
  border-color: var(--primary);
  background: var(--primary);
  color: var(--on-primary);
  font-weight: 600;
}
