main {
  max-width: 860px;
  padding-bottom: 96px;
}

h2 {
  font-size: 1.1rem;
}

h3 {
  font-size: 1rem;
}

fieldset {
  min-width: 0;
  padding: 0;
  border: 0;
}

label {
  display: grid;
  gap: 4px;
  font-size: 0.9rem;
  font-weight: 600;
}

input {
  min-height: 44px;
  padding: 0 12px;
  border: 1px solid var(--muted);
  border-radius: 12px;
  background: var(--card);
  color: inherit;
  font-size: 1rem;
}

blockquote {
  padding: 12px;
  border-radius: 8px;
  background: var(--page);
}

ul {
  padding-left: 20px;
}

.top {
  align-items: center;
  justify-content: space-between;
}

.choices button {
  flex-grow: 1;
}

nav .button {
  flex-grow: 1;
  padding: 0 10px;
  font-size: 0.875rem;
}

[role='status'] {
  position: fixed;
  inset: auto 16px 16px;
  max-width: 828px;
  margin: 0 auto;
  padding: 12px 16px;
  border-radius: 12px;
  background: var(--text);
  color: var(--page);
  pointer-events: none;
}

[role='status']:empty {
  padding: 0;
}

.tag {
  padding: 2px 8px;
  border-radius: 6px;
  background: var(--page);
  font-size: 0.85rem;
  font-weight: 700;
}

.links a {
  padding: 10px 12px 10px 0;
  color: var(--accent);
}

[role='alert'] {
  color: var(--danger);
}

blockquote:empty,
[role='alert']:empty,
[hidden] {
  display: none;
}

.line {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}

.photos {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(45%, 170px), 1fr));
  gap: 8px;
}

.photos img {
  display: block;
  width: 100%;
  aspect-ratio: 4 / 3;
  border-radius: 8px;
  object-fit: contain;
}

.entry {
  gap: 2px;
}

.danger {
  color: var(--danger);
}
