@font-face { font-family: Inter; font-weight: 400; font-display: swap; src: url(inter-regular.woff2) format('woff2'); }
@font-face { font-family: Inter; font-weight: 700; font-display: swap; src: url(inter-bold.woff2) format('woff2'); }

:root {
  color-scheme: light dark;
  --primary: #111113;
  --on-primary: #ffffff;
  --accent: #9e3039;
  --background: #f5f6f8;
  --surface: #ffffff;
  --text: #16181d;
  --text-secondary: #5b616e;
  --outline: #e4e6eb;
  --success: #1b7f4b;
  --info: #0f60bd;
  --warning: #8a5200;
}

@media (prefers-color-scheme: dark) {
  :root {
    --primary: #f3f4f6;
    --on-primary: #111113;
    --accent: #f0909a;
    --background: #0e0f12;
    --surface: #1b1d22;
    --text: #f3f4f6;
    --text-secondary: #a3a9b5;
    --outline: #30333b;
    --success: #5fd394;
    --info: #7db4f5;
    --warning: #f2c261;
  }
}

* { box-sizing: border-box; }
body { margin: 0; background: var(--background); color: var(--text); font: 1rem/1.5 Inter, system-ui, sans-serif; overflow-wrap: anywhere; }
h1 { margin: 0 0 12px; font-size: 1.625rem; line-height: 1.25; }
h2 { margin: 24px 0 8px; font-size: 1.0625rem; }
a { color: inherit; }

.site-header { background: var(--surface); border-bottom: 1px solid var(--outline); }
.site-header > div, main { max-width: 60rem; margin: 0 auto; padding: 16px; }
.site-header > div { display: flex; align-items: center; justify-content: space-between; }
.brand { display: flex; align-items: center; gap: 8px; font-size: 1.375rem; font-weight: 700; }
.brand svg { width: 26px; fill: var(--accent); }

.card { padding: 16px; border-radius: 16px; background: var(--surface); }
.secondary { color: var(--text-secondary); }
.notice { max-width: 28rem; margin: 32px auto; padding: 32px 24px; text-align: center; }
.notice > svg { width: 72px; margin-bottom: 16px; fill: var(--accent); }

.button {
  display: flex;
  align-items: center;
  justify-content: center;
  width: 100%;
  min-height: 52px;
  margin-top: 16px;
  padding: 8px 16px;
  border: 0;
  border-radius: 12px;
  background: var(--primary);
  color: var(--on-primary);
  font: inherit;
  font-weight: 700;
  text-decoration: none;
  cursor: pointer;
}
