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
