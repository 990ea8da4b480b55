.icon {
  flex: none;
  width: 22px;
  fill: none;
  stroke: currentColor;
  stroke-width: 1.8;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.eyebrow {
  margin: 0;
  font-size: 0.75rem;
  font-weight: 700;
  letter-spacing: 0.04em;
  text-transform: uppercase;
}

.text-button {
  display: grid;
  place-items: center;
  min-height: 48px;
  margin-top: 8px;
  border-radius: 14px;
  font-weight: 700;
  text-align: center;
  text-decoration: none;
}

.text-button:active {
  background: var(--primary-container);
}

.text-button-danger {
  color: var(--error);
}

.fine-print {
  margin: 8px 0 0;
  color: var(--text-muted);
  font-size: 0.8125rem;
  text-align: center;
}

/* Stamp dots */

.dots {
  display: grid;
  grid-template-columns: repeat(var(--column-count), minmax(0, 56px));
  justify-content: space-between;
  gap: 10px 8px;
  margin-top: 14px;
}

.dots-2 {
  --column-count: 2;
}

.dots-3 {
  --column-count: 3;
}

.dots-4 {
  --column-count: 4;
}

.dots-5 {
  --column-count: 5;
}

.dots-6 {
  --column-count: 6;
}

.dots-7 {
  --column-count: 7;
}

.dots-2,
.dots-3 {
  justify-content: center;
  column-gap: 24px;
}

.dot {
  display: grid;
  place-items: center;
  aspect-ratio: 1;
  border: 2px dashed var(--outline);
  border-radius: 50%;
  color: var(--primary);
}

.dot .icon {
  width: 55%;
}

.dot-filled {
  border: 2px solid var(--primary);
  background: var(--primary);
  color: var(--on-primary);
}

.dot-filled .icon {
  stroke-width: 2.4;
}

@media (prefers-reduced-motion: no-preference) {
  .dot-new {
    animation: stamp 400ms ease-out;
  }
}

@keyframes stamp {
  from {
    opacity: 0;
    transform: scale(1.6);
  }
}

/* Join page */

.offer {
  margin: -4px 0 24px;
  padding: 18px 20px 20px;
  border-radius: 16px;
  background: var(--primary-container);
  color: var(--primary);
}

.offer-reward {
  margin: 0;
  color: var(--heading);
  font-size: 1.375rem;
  font-weight: 700;
  line-height: 1.3;
}

.offer .dot {
  border-color: color-mix(in srgb, var(--primary) 45%, transparent);
  background: var(--surface);
}

/* Card page */

.sheet:has(.pass) > h1 {
  margin: 0;
  text-align: center;
  unicode-bidi: plaintext;
}

.pass {
  margin: 0 0 16px;
  color: var(--text-muted);
  text-align: center;
}

.pass img {
  display: block;
  margin: 12px auto 8px;
  border: 1px solid var(--outline-variant);
  border-radius: 16px;
}

.code {
  margin: 0;
  color: var(--heading);
  font-size: 1.375rem;
  font-weight: 700;
  letter-spacing: 0.12em;
}

.note {
  margin: 0 0 12px;
  padding: 12px 16px;
  border-radius: 14px;
  background: var(--primary-container);
  font-size: 0.9375rem;
}

.panel {
  margin-bottom: 12px;
  padding: 16px;
  border: 1px solid var(--outline-variant);
  border-radius: 16px;
  color: var(--text-muted);
  font-size: 0.9375rem;
}

.panel h2,
.panel p:not(.error) {
  margin: 0;
}

.panel-row {
  display: flex;
  align-items: flex-start;
  gap: 12px;
}

.panel-row > div,
.summary-text {
  flex: 1;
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

.reward {
  border-color: transparent;
  background: var(--success-container);
  color: var(--text);
}

.reward h2 {
  color: var(--success);
}

.reward .tile {
  background: var(--success);
  color: var(--surface);
}

.progress {
  display: flex;
  align-items: flex-start;
  justify-content: space-between;
  gap: 12px;
}

.score {
  flex: none;
  font-weight: 600;
}

.score strong {
  color: var(--primary);
  font-size: 1.375rem;
  line-height: 1;
}

.update-body {
  white-space: pre-line;
}

.button:disabled {
  opacity: 0.6;
}

.home-screen summary {
  align-items: center;
  margin: -16px;
  padding: 16px;
  border-radius: 16px;
  cursor: pointer;
}

.home-screen summary::-webkit-details-marker {
  display: none;
}

.home-screen[open] summary > .icon {
  transform: rotate(180deg);
}

.summary-text strong {
  display: block;
  color: var(--heading);
  font-size: 1.0625rem;
  line-height: 1.3;
}

.home-screen h2 {
  margin-top: 16px;
  font-size: 0.9375rem;
}

.home-screen ol {
  margin: 4px 0 0;
  padding-left: 22px;
}

.home-screen li .icon {
  width: 18px;
  color: var(--primary);
  vertical-align: text-bottom;
}

@media (display-mode: standalone) {
  .home-screen {
    display: none;
  }
}
