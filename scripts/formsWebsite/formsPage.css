:root {
  color-scheme: light dark;
  --background: #f7f7f8;
  --surface: #ffffff;
  --border: #e8ebf0;
  --text: #1f2937;
  --secondary-text: #6b7280;
  --primary: #157f52;
  --on-primary: #ffffff;
  --primary-tint: #eaf7f0;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #111815;
    --surface: #1f2b26;
    --border: #34483f;
    --text: #e7f1eb;
    --secondary-text: #9db1a6;
    --primary: #20be7b;
    --on-primary: #111827;
    --primary-tint: #2a3a33;
  }
}

body {
  max-width: 920px;
  margin: 0 auto;
  padding: 20px 20px 48px;
  background: var(--background);
  color: var(--text);
  font:
    16px/1.5 Inter,
    system-ui,
    sans-serif;
}

header {
  display: flex;
  align-items: center;
  gap: 12px;
  fill: var(--primary);
}

header strong {
  flex: 1;
  font-size: 20px;
}

h1 {
  margin: 36px 0 8px;
  font-size: clamp(28px, 5vw, 40px);
  font-weight: 800;
  line-height: 1.15;
}

h2 {
  margin: 0;
  font-size: 18px;
}

p {
  max-width: 64ch;
  margin: 0 0 16px;
  color: var(--secondary-text);
}

ul {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(100%, 340px), 1fr));
  gap: 12px;
  margin: 28px 0 36px;
  padding: 0;
}

.card {
  display: grid;
  grid-template-columns: 1fr 1fr;
  align-items: center;
  gap: 16px;
  padding: 16px;
  border: 1px solid var(--border);
  border-radius: 18px;
  background: var(--surface);
}

.preview {
  border: 1px solid var(--border);
  border-radius: 8px;
  background: #ffffff;
}

.button {
  display: block;
  padding: 10px 12px;
  border-radius: 16px;
  background: var(--primary-tint);
  color: var(--primary);
  font-size: 15px;
  font-weight: 700;
  line-height: 24px;
  text-align: center;
  text-decoration: none;
}

.button + .button {
  margin-top: 8px;
}

.button.primary {
  background: var(--primary);
  color: var(--on-primary);
}

.button:hover,
.button:active {
  filter: brightness(0.94);
}
