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

/* Fits the code and the stamps on the first screen of a small phone. */
@media (max-height: 700px) {
  .pass {
    margin-bottom: 8px;
    font-size: 0.875rem;
  }

  .pass img {
    width: 152px;
    height: 152px;
    margin: 6px auto 2px;
  }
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

.home-screen summary > .icon {
  transform: rotate(90deg);
}

.home-screen[open] summary > .icon {
  transform: rotate(-90deg);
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
