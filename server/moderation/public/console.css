main {
  max-width: 860px;
}

h2 {
  font-size: 1.1rem;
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

nav form {
  margin-left: auto;
}

[role='alert'] {
  color: var(--danger);
}

[role='alert']:empty,
[hidden] {
  display: none;
}

.line {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}

.photos img {
  display: block;
  height: 140px;
  max-width: 100%;
  border-radius: 8px;
  object-fit: cover;
}

.entry {
  gap: 2px;
}

.danger {
  background: var(--alert);
}
