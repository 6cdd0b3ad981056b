:root {
  color-scheme: light dark;
  --header: #0069d9;
  --primary: #0069d9;
  --on-fill: #fff;
  --accent: #0069d9;
  --danger: #b91c1c;
  --page: #f6f8fb;
  --card: #fff;
  --line: #e2e8f0;
  --text: #0f172a;
  --muted: #5b6b80;
}

@media (prefers-color-scheme: dark) {
  :root {
    --header: #0f172a;
    --accent: #60a5fa;
    --danger: #fca5a5;
    --page: #121212;
    --card: #1e293b;
    --line: #334155;
    --text: #f1f5f9;
    --muted: #94a3b8;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  background: var(--page);
  color: var(--text);
  font:
    1rem/1.45 system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

header {
  padding: 14px 16px;
  background: var(--header);
}

header a {
  color: var(--on-fill);
  font-size: 1.25rem;
  font-weight: 700;
  text-decoration: none;
}

main,
.card,
.stack {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 12px;
}

main {
  max-width: 560px;
  margin: 0 auto;
  padding: 16px;
}

h1 {
  font-size: 1.3rem;
  line-height: 1.3;
  hyphens: auto;
}

.card {
  padding: 16px;
  border: 1px solid var(--line);
  border-radius: 12px;
  background: var(--card);
}

.cover {
  width: 100%;
  aspect-ratio: 4 / 3;
  border-radius: 12px;
  object-fit: cover;
}

.price {
  color: var(--accent);
  font-size: 1.5rem;
  font-weight: 700;
}

.muted {
  color: var(--muted);
}

.written {
  white-space: pre-wrap;
}

button,
.button {
  display: grid;
  place-items: center;
  min-height: 44px;
  padding: 4px 16px;
  border: 1px solid transparent;
  border-radius: 12px;
  background: var(--primary);
  color: var(--on-fill);
  font: inherit;
  font-weight: 600;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
}

button:active,
button:disabled,
.button:active {
  opacity: 0.7;
}

.secondary {
  border-color: var(--line);
  background: var(--card);
  color: var(--accent);
}
