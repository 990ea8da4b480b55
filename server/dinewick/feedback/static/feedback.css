form h2 {
  margin-top: 24px;
}

form .lead {
  margin-bottom: 16px;
  font-size: 0.9375rem;
}

textarea {
  resize: vertical;
}

.field,
.field > * {
  scroll-margin-top: 48px;
}

.refusal {
  margin-bottom: 20px;
  padding: 14px 16px;
  border-radius: 14px;
  background: var(--error-container);
  color: var(--error);
  font-size: 0.9375rem;
}

.refusal p,
.refusal a {
  display: block;
  margin: 0;
  padding-top: 8px;
  color: inherit;
}

/* Five radio buttons, each transparent and on top of the label that draws its star. */
.stars {
  position: relative;
  display: grid;
  grid-template-columns: repeat(5, 1fr);
  padding: 8px 8px 2.25rem;
  border-radius: 16px;
  background: var(--background);
}

.stars input,
.stars label {
  grid-row: 1;
  width: 100%;
  height: 56px;
  margin: 0;
  cursor: pointer;
}

.stars input {
  z-index: 1;
  opacity: 0;
}

.stars > :nth-of-type(1) {
  grid-column: 1;
}

.stars > :nth-of-type(2) {
  grid-column: 2;
}

.stars > :nth-of-type(3) {
  grid-column: 3;
}

.stars > :nth-of-type(4) {
  grid-column: 4;
}

.stars > :nth-of-type(5) {
  grid-column: 5;
}

.stars label {
  display: grid;
  place-items: center;
  border-radius: 14px;
}

.stars .icon {
  width: 42px;
  fill: var(--star);
  stroke: var(--star);
  stroke-width: 1.2;
}

.stars :invalid + label .icon,
.stars :checked + label ~ label .icon {
  fill: var(--surface);
  stroke: var(--text-muted);
}

.stars :focus-visible + label {
  outline: 2px solid var(--primary);
}

.stars :active + label {
  background: var(--primary-container);
}

.stars span,
.stars > p:last-child {
  position: absolute;
  inset: auto 0 0.75rem;
  grid-column: auto;
  margin: 0;
  color: var(--text-muted);
  font-size: 0.9375rem;
  text-align: center;
}

.stars span,
.stars :checked ~ p {
  display: none;
}

.stars :checked + label span {
  display: block;
  color: var(--heading);
  font-weight: 700;
}

.field > input[type='file'] {
  padding: 8px;
  border-style: dashed;
  color: var(--text-muted);
  font-size: 0.9375rem;
}

::file-selector-button {
  min-height: 48px;
  margin-right: 12px;
  padding: 0 16px;
  border: 0;
  border-radius: 10px;
  background: var(--primary-container);
  color: var(--primary);
  font: inherit;
  font-weight: 700;
}

.photo-preview {
  display: flex;
  align-items: center;
  gap: 12px;
  margin-bottom: 16px;
}

.photo-preview img {
  flex: none;
  width: 72px;
  height: 72px;
  border-radius: 14px;
  object-fit: cover;
}

.photo-preview .button {
  margin: 0;
}

#send {
  margin-top: 24px;
}

.privacy {
  display: flex;
  align-items: flex-start;
  gap: 10px;
  margin: 20px 0 0;
  color: var(--text-muted);
  font-size: 0.8125rem;
}

.offer {
  display: flex;
  align-items: center;
  gap: 12px;
  margin-top: 12px;
  padding: 16px;
  border: 1px solid var(--outline-variant);
  border-radius: 16px;
  text-decoration: none;
}

.offer:active {
  background: var(--background);
}

.offer-text {
  flex: 1;
  color: var(--text-muted);
  font-size: 0.9375rem;
}

.offer-text strong {
  display: block;
  color: var(--heading);
  font-size: 1rem;
}
